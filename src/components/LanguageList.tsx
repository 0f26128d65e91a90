import { StyleSheet } from 'react-native';

import { LANGUAGES, type Language } from '@/domain/language';
import { useLanguage } from '@/i18n/LanguageProvider';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { CodeBadge } from './CodeBadge';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Column } from './Stack';

export function LanguageList({ onSelect }: { onSelect(language: Language): void }) {
  const selectedLanguage = useLanguage();
  return (
    <Column role="radiogroup" gap="sm">
      {LANGUAGES.map((language) => {
        const isSelected = language === selectedLanguage;
        const tone = isSelected ? 'success' : 'plain';
        return (
          <RaisedPressable
            key={language}
            role="radio"
            aria-checked={isSelected}
            aria-label={LANGUAGE_NAMES[language]}
            tone={tone}
            radius={RADIUS.card}
            contentStyle={styles.option}
            onPress={() => onSelect(language)}
          >
            <CodeBadge code={language.toUpperCase()} tone={tone} minWidth={42} />
            <AppText variant="strong" tone={tone} style={styles.name}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            {isSelected && <Icon name="check-circle" size={24} tone={tone} />}
          </RaisedPressable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 62, padding: SPACING.md },
  name: { flex: 1 },
});
