import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/local-date';
import { useServices } from '@/hooks/use-services';
import { formatDate } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { LOCALE_TAGS } from '@/i18n/languages';

/** The platform's date picker: an inline calendar, or a button that opens a dialog. */
export function DateField({ date, onChange }: { date: LocalDate; onChange(date: LocalDate): void }) {
  const { datePicker } = useServices();
  const locale = LOCALE_TAGS[useLanguage()];
  const fieldProps = { date: parseLocalDate(date), onChange: (value: Date) => onChange(toLocalDate(value)) };
  return datePicker.presentation === 'inline' ? (
    <datePicker.Calendar locale={locale} {...fieldProps} />
  ) : (
    <DialogButton openDialog={datePicker.openDialog} {...fieldProps} />
  );
}

interface DialogButtonProps {
  date: Date;
  onChange(date: Date): void;
  openDialog(initialDate: Date): Promise<Date | null>;
}

function DialogButton({ date, onChange, openDialog }: DialogButtonProps) {
  const { t } = useTranslation();
  const dateLabel = formatDate(date, 'medium', useLanguage());
  const dialog = useMutation({
    mutationFn: () => openDialog(date),
    onSuccess: (selectedDate) => onChange(selectedDate ?? date),
  });
  return (
    <>
      <Button
        tone="info"
        icon="pencil-outline"
        label={dateLabel}
        aria-label={t('plan.changeDate', { date: dateLabel })}
        onPress={() => dialog.mutate()}
      />
      {dialog.isError && <Notice tone="danger" message={t('errors.generic')} />}
    </>
  );
}
