import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { durations, sizes, spacing, useAppTheme } from '../../theme';
import { useBottomInset, useTopInset } from '../layout/insets';
import { useReportFooterHeight } from './footerHeight';
import { SheetBackground, SheetHandle } from './SheetParts';
import { useSheetRoute } from './useSheetRoute';

type Props = {
  /** The accessible name. */
  label: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** `tall` keeps one height while the content changes; `content` fits the content. */
  height?: 'content' | 'tall';
  /** False turns off dragging to close, for a sheet that asks before it discards typed text. */
  canDragToClose?: boolean;
  /** Keeps the end of the content in view as the keyboard opens, for a focused last field. */
  isPinnedToEnd?: boolean;
  children: ReactNode;
};

const TALL_SNAP_POINTS = ['90%'];
/** A footer that takes more of the window, as with large text, scrolls with the content. */
const MAX_PINNED_FOOTER_RATIO = 0.35;
const ANIMATION_CONFIG = { duration: durations.long };

/** The whole content of a `transparentModal` route. Closing it goes back. */
export function Sheet({
  label,
  footer,
  height = 'content',
  canDragToClose = true,
  isPinnedToEnd,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const removeRoute = useSheetRoute();
  const topInset = useTopInset();
  const bottomInset = useBottomInset();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // Without dragging, the route's `usePreventRemove` must be able to keep the sheet on screen.
  const requestClose = () => (canDragToClose ? sheetRef.current?.close() : navigation.goBack());

  function keepEndInView(): void {
    if (isPinnedToEnd) scrollRef.current?.scrollToEnd({ animated: false });
  }

  const isFooterPinned = !footer || footerHeight < windowHeight * MAX_PINNED_FOOTER_RATIO;
  useReportFooterHeight(footer && isFooterPinned ? footerHeight : 0);
  const footerView = footer && (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        isFooterPinned ? styles.pinnedFooter : styles.scrollingFooter,
        {
          paddingBottom: bottomInset,
          backgroundColor: colors.surface,
          boxShadow: `0 -6px 6px ${colors.surface}`,
        },
      ]}
    >
      {footer}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      // A native View ignores `aria-modal`, and would be flattened away with its escape gesture.
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={requestClose}
      style={styles.fill}
    >
      {isFocused && <StatusBar style="light" />}
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropOpacity]}
      >
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={requestClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - bottomInset}
        style={styles.fill}
        pointerEvents="box-none"
      >
        <View style={[styles.frame, { marginTop: Math.max(topInset, sizes.touchTarget) }]}>
          <BottomSheet
            ref={sheetRef}
            snapPoints={height === 'tall' ? TALL_SNAP_POINTS : undefined}
            enableDynamicSizing={height === 'content'}
            enablePanDownToClose={canDragToClose}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onClose={removeRoute}
            // By default the whole content is one "adjustable" element to a screen reader.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <View style={styles.fill}>
              <BottomSheetScrollView
                ref={scrollRef}
                onLayout={keepEndInView}
                onContentSizeChange={keepEndInView}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, height === 'tall' && styles.tallContent]}
              >
                {children}
                {isFooterPinned ? (
                  <View style={{ height: footer ? footerHeight : bottomInset }} />
                ) : (
                  footerView
                )}
              </BottomSheetScrollView>
              {isFooterPinned && footerView}
            </View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, pointerEvents: 'box-none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  tallContent: { flexGrow: 1 },
  pinnedFooter: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  scrollingFooter: { marginHorizontal: -spacing.gutter },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
