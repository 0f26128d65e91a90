import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { setDay } from 'date-fns/setDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FlatPressable } from '@/components/FlatPressable';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { toLocalDate } from '@/domain/local-date';
import type { CalendarProps } from '@/services/types';
import { usePalette } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

const COLUMN_PERCENT = 14.28;

/** Stands in for the native date picker, which has no browser implementation. */
export function FakeCalendar({ date, locale, onChange }: CalendarProps) {
  const { tones } = usePalette();
  const [monthStart, setMonthStart] = useState(setDate(date, 1));
  const formatMonth = (monthOffset: number) =>
    addMonths(monthStart, monthOffset).toLocaleDateString(locale, { month: 'long', year: 'numeric' });
  const days = Array.from({ length: getDaysInMonth(monthStart) }, (_, dayIndex) => setDate(monthStart, dayIndex + 1));
  const weekdays = Array.from({ length: 7 }, (_, weekday) =>
    setDay(monthStart, weekday).toLocaleDateString(locale, { weekday: 'short' }),
  );

  return (
    <View testID="calendar">
      <Row spaced>
        <IconButton
          icon="chevron-left"
          label={formatMonth(-1)}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <AppText variant="strong">{formatMonth(0)}</AppText>
        <IconButton
          icon="chevron-right"
          label={formatMonth(1)}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </Row>
      <View style={styles.grid}>
        {weekdays.map((weekday) => (
          <AppText key={weekday} variant="tab" tone="muted" centered style={styles.cell}>
            {weekday}
          </AppText>
        ))}
        <View style={{ width: `${monthStart.getDay() * COLUMN_PERCENT}%` }} />
        {days.map((day) => {
          const tone = toLocalDate(day) === toLocalDate(date) ? 'primary' : 'plain';
          return (
            <FlatPressable
              key={day.getDate()}
              aria-label={toLocalDate(day)}
              style={[styles.cell, { backgroundColor: tones[tone].fill }]}
              onPress={() => onChange(day)}
            >
              <AppText variant="small" tone={tone} centered>
                {day.getDate()}
              </AppText>
            </FlatPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${COLUMN_PERCENT}%`, minWidth: 0, borderRadius: RADIUS.button },
});
