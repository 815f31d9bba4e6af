import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import type { Scene } from '../../../api/types';
import { IconButton, Text, useTopInset, type MenuAction } from '../../../components';
import { SceneMenu } from '../../../components/scenes';
import { durations, shadows, sizes, spacing, useAppTheme } from '../../../theme';

type Props = {
  scene: Scene;
  hasPhoto: boolean;
  /** True once the content has scrolled, so that no chip passes behind a floating button. */
  isOpaque: boolean;
  actions: MenuAction[];
};

export function useSceneHeaderHeight(): number {
  return useTopInset() + sizes.touchTarget + spacing.sm;
}

export function SceneHeader({ scene, hasPhoto, isOpaque, actions }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useTopInset();
  const height = useSceneHeaderHeight();
  const isOverPhoto = hasPhoto && !isOpaque;
  const variant = isOverPhoto ? 'overlay' : 'outlined';

  return (
    <View style={[styles.header, { height, paddingTop }]}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      {isOpaque && (
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(durations.short)}
          exiting={FadeOut.duration(durations.short)}
          style={[
            StyleSheet.absoluteFill,
            styles.bar,
            { paddingTop, backgroundColor: colors.surface },
          ]}
        >
          <Text variant="section" align="center" numberOfLines={1} maxFontSizeMultiplier={1.6}>
            {scene.title}
          </Text>
        </Animated.View>
      )}
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      <SceneMenu scene={scene} variant={variant} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    // A chip can lie between the two buttons.
    pointerEvents: 'box-none',
  },
  bar: {
    justifyContent: 'center',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter + sizes.touchTarget + spacing.md,
    ...shadows.card,
  },
});
