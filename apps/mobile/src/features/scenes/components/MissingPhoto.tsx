import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration, Text, useTopInset } from '../../../components';
import { spacing, useAppTheme } from '../../../theme';
import { PANEL_OVERLAP } from '../layout/computeStageLayout';

export function MissingPhoto() {
  const { t } = useTranslation('scenes');
  const { colors } = useAppTheme();
  const paddingTop = useTopInset() + spacing.lg;
  return (
    <View style={[styles.stage, { paddingTop, backgroundColor: colors.primaryContainer }]}>
      <Illustration name="picture" size={72} hasCircle={false} />
      <View>
        <Text weight="semibold" align="center">
          {t('photo.missing')}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('photo.missingMessage')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: PANEL_OVERLAP + spacing.gutter,
  },
});
