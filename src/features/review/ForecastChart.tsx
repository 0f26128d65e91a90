import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { parseLocalDate } from '@/domain/local-date';
import type { ForecastDay } from '@/domain/review-queue';
import { formatDate } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { usePalette } from '@/theme/ThemeProvider';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 72;

export function ForecastChart({ forecast }: { forecast: readonly ForecastDay[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { chartPass, tones } = usePalette();
  const maxDueCount = Math.max(1, ...forecast.map(({ dueCount }) => dueCount));

  return (
    <Card>
      <AppText role="heading" weight="bold">
        {t('review.nextDays')}
      </AppText>
      <Row style={styles.bars}>
        {forecast.map(({ date, dueCount }, dayIndex) => {
          const weekday = formatDate(parseLocalDate(date), 'weekday', language);
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxDueCount);
          return (
            <Column
              key={date}
              accessible
              aria-label={`${weekday}, ${t('review.itemCount', { count: dueCount })}`}
              fill
              centered
              gap="xs"
            >
              <AppText variant="marker">{dueCount}</AppText>
              <View style={[styles.bar, { height, backgroundColor: dayIndex === 0 ? chartPass : tones.plain.edge }]} />
              <AppText variant="tab" tone="muted" numberOfLines={1}>
                {weekday}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', columnGap: 0 },
  bar: { width: 26, borderRadius: 8 },
});
