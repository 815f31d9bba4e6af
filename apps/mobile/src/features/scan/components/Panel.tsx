import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RemainingQuota, Text, useAnnouncement, useTabBarInset } from '../../../components';
import { radius, shadows, spacing, useAppTheme } from '../../../theme';

type Props = {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's row. */
  trailing?: ReactNode;
  /** Shows how many lookups are left, once they run low. */
  hasLookupCount?: boolean;
  children?: ReactNode;
};

/** The content scrolls beyond this fraction of the window's height, to leave room for the page. */
const MAX_HEIGHT_RATIO = 0.39;
const MAX_HEIGHT = 290;

/** The surface below the page, which extends behind the tab bar. */
export function Panel({ title, subtitle, trailing, hasLookupCount, children }: Props) {
  const { colors } = useAppTheme();
  const maxHeight = Math.min(useWindowDimensions().height * MAX_HEIGHT_RATIO, MAX_HEIGHT);
  const paddingBottom = useTabBarInset() - spacing.sm;
  useAnnouncement(title);

  return (
    <View style={[styles.panel, { paddingBottom, backgroundColor: colors.surface }]}>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View aria-live="polite" style={styles.titles}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {subtitle && (
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            )}
            {hasLookupCount && <RemainingQuota quota="lookups" color="warning" weight="semibold" />}
          </View>
          {trailing}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.raised,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
