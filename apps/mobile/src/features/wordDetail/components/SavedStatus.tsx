import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { radius, sizes, spacing, useAppTheme } from '../../../theme';

/** Replaces the Save button. It is not a control, so a double tap on Save deletes nothing. */
export function SavedStatus() {
  const { t } = useTranslation('wordDetail');
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.status, { backgroundColor: colors.successContainer }]}
    >
      <Icon name="bookmark" size={20} color="success" />
      <Text weight="semibold" color="success">
        {t('saved')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
