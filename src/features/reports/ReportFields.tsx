import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { REPORT_CATEGORIES, type ReportCategory } from '@/domain/mistake-report';
import { SPACING } from '@/theme/tokens';

import { MAX_NOTE_LENGTH } from './report-note';

export interface ReportDraft {
  category: ReportCategory;
  noteInput: string;
}

interface ReportFieldsProps {
  draft: ReportDraft;
  noteLength: number;
  isTooLong: boolean;
  onChange(draft: ReportDraft): void;
}

export function ReportFields({ draft, noteLength, isTooLong, onChange }: ReportFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row role="radiogroup" wrap style={styles.categories}>
        {REPORT_CATEGORIES.map((category) => {
          const tone = category === draft.category ? 'success' : 'plain';
          return (
            <RaisedPressable
              key={category}
              role="radio"
              aria-checked={category === draft.category}
              tone={tone}
              contentStyle={styles.category}
              onPress={() => onChange({ ...draft, category })}
            >
              <AppText variant="label" tone={tone}>
                {t(`reportCategories.${category}`)}
              </AppText>
            </RaisedPressable>
          );
        })}
      </Row>
      <Column gap="xs">
        <TextField
          multiline
          label={t('report.noteLabel')}
          placeholder={t('report.noteLabel')}
          value={draft.noteInput}
          isInvalid={isTooLong}
          style={styles.note}
          onChangeText={(noteInput) => onChange({ ...draft, noteInput })}
        />
        <Row style={styles.hint}>
          <Column fill>
            <AppText variant="caption" tone="muted">
              {t('report.privacyHint')}
            </AppText>
          </Column>
          <AppText
            variant="caption"
            tone={isTooLong ? 'danger' : 'muted'}
          >{`${noteLength}/${MAX_NOTE_LENGTH}`}</AppText>
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  categories: { rowGap: SPACING.sm },
  // In a wrapping row, Yoga would grow each button to the height of all lines.
  category: { flexGrow: 0, justifyContent: 'center', paddingHorizontal: SPACING.md },
  note: { height: 108, textAlignVertical: 'top' },
  hint: { alignItems: 'flex-start' },
});
