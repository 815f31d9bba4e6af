import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useAppTheme, type ColorName } from '../../theme';
import { Text } from '../content/Text';

type Props = {
  /** Shown beside the spinner. */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorName;
  /** Hides it from screen readers, where the surrounding control or text reports the wait. */
  isDecorative?: boolean;
};

export function Spinner({ label, size = 'small', color = 'primary', isDecorative }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden={isDecorative} style={styles.row}>
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={label ?? t('loading')}
        size={size}
        color={colors[color]}
      />
      {label && (
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
