import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FlatPressable } from '@/components/FlatPressable';
import { Icon, type IconName } from '@/components/Icon';
import { countFailedReports } from '@/features/reports/report-queue';
import { useDocumentSelector } from '@/hooks/use-document';
import { usePalette } from '@/theme/ThemeProvider';
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

import type { TabRoutes } from './routes';

/** iOS has no accessibility trait for the tab role. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Review: 'cards',
  MockStart: 'timer-outline',
  Glossary: 'book-open-variant',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { surface, border, tones } = usePalette();
  const failedReportCount = useDocumentSelector('reports', countFailedReports);

  return (
    <View style={[styles.bar, { backgroundColor: surface, borderColor: border, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, routeIndex) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = routeIndex === state.index;
          const tone = isSelected ? 'success' : 'muted';
          const hasBadge = name === 'Settings' && failedReportCount > 0;
          const label = t(`tabs.${name}`);
          return (
            <FlatPressable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={hasBadge ? `${label}, ${t('settings.failedReports', { count: failedReportCount })}` : label}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.indicator, { backgroundColor: isSelected ? tones.success.fill : surface }]}>
                <Icon name={TAB_ICONS[name]} size={24} tone={tone} />
                {hasBadge && <View style={[styles.badge, { backgroundColor: tones.danger.text }]} />}
              </View>
              <AppText variant="tab" tone={tone} numberOfLines={1}>
                {label}
              </AppText>
            </FlatPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: BORDER_WIDTH },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: BORDER_WIDTH, paddingVertical: SPACING.sm },
  indicator: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
  badge: { position: 'absolute', top: 2, right: 10, width: 10, height: 10, borderRadius: RADIUS.pill },
});
