import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../content/Text';

type Props = {
  title?: string;
  /** Replaces the centred title. */
  children?: ReactNode;
  trailing?: ReactNode;
  backButton?: 'back' | 'close' | 'none';
};

/** The header of a pushed screen. */
export function ScreenHeader({ title, children, trailing, backButton = 'back' }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {backButton !== 'none' && (
          <IconButton
            icon={backButton === 'back' ? 'chevron-back' : 'close'}
            label={t(`actions.${backButton}`)}
            variant="outlined"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.center}>
        {children}
        {title && (
          <Text role="heading" variant="section" align="center" style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
