import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface TopBarProps extends PropsWithChildren {
  /** The icon and label of the button that leaves the screen. */
  exitKind?: 'back' | 'close';
  title?: string;
}

export function TopBar({ exitKind = 'back', title, children }: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={exitKind === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${exitKind}`)}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACING.xs, paddingRight: SPACING.lg } });
