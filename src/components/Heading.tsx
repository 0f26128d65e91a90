import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Row } from './Stack';

interface HeadingProps {
  title: string;
  level?: 'screen' | 'section';
  detail?: string;
}

export function Heading({ title, level = 'section', detail }: HeadingProps) {
  return (
    <Row spaced wrap style={styles[level]}>
      <AppText role="heading" variant={level === 'screen' ? 'title' : 'heading'}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { marginTop: SPACING.md },
  section: { marginTop: SPACING.xs },
});
