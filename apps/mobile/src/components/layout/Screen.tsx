import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { sizes, spacing, useAppTheme } from '../../theme';
import { useTabBarInset, useTopInset } from './insets';

type Props = {
  /** Pinned above the content, usually a ScreenTitle or a ScreenHeader. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` and `fixed` give the content a gutter, gaps and the bottom inset. `list` gives it the
   * bare area, for a list that pads its own content with `useTabBarInset`.
   */
  layout?: 'scroll' | 'fixed' | 'list';
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Keeps a focused field, with its error line, above the keyboard and a one-button footer. */
const FOCUSED_FIELD_OFFSET = sizes.button * 2 + spacing.md;

export function Screen({ header, footer, layout = 'scroll', contentStyle, children }: Props) {
  const { colors } = useAppTheme();
  const topInset = useTopInset();
  const bottomInset = useTabBarInset();
  // The keyboard covers the bottom inset, so the footer moves by that much less.
  const coveredInset = footer ? bottomInset - spacing.md : 0;
  const paddedContent = [styles.content, { paddingBottom: footer ? spacing.sm : bottomInset }];
  const footerView = footer && (
    <View
      style={[styles.footer, { paddingBottom: bottomInset, backgroundColor: colors.background }]}
    >
      {footer}
    </View>
  );

  return (
    <View style={[styles.fill, { paddingTop: topInset, backgroundColor: colors.background }]}>
      {header && <View style={styles.header}>{header}</View>}
      {layout === 'scroll' ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_OFFSET}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[paddedContent, styles.scrollContent, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer && (
            <KeyboardStickyView offset={{ opened: coveredInset }}>{footerView}</KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-coveredInset}
          style={styles.fill}
        >
          <View style={[styles.fill, layout === 'fixed' && paddedContent, contentStyle]}>
            {children}
          </View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
