import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectTranslation, type Translations } from '@/domain/language';
import { useLanguage } from '@/i18n/LanguageProvider';

import { AppText, type AppTextProps } from './AppText';
import { CodeBadge } from './CodeBadge';
import { Column } from './Stack';

const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=(?:[cm]?m|kg|t|V)[\s.,;)])/g;

/** Content text in the learner's language, or in English with an "EN" tag when that translation is missing. */
export function TranslatedText({ translations, ...props }: AppTextProps & { translations: Translations }) {
  const { text, isFallback } = selectTranslation(translations, useLanguage());
  const content = <AppText {...props}>{text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0')}</AppText>;
  if (!isFallback) return content;
  return (
    <Column gap="xs" centered={props.centered}>
      <FallbackTag />
      {content}
    </Column>
  );
}

function FallbackTag() {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.shownInEnglish')} style={styles.tag}>
      <CodeBadge code="EN" tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({ tag: { flexDirection: 'row' } });
