import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Illustration } from '../content/Illustration';
import type { IllustrationName } from '../content/illustrations';
import { Text } from '../content/Text';
import { useAnnouncement } from './useAnnouncement';

export type StateViewProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** A smaller illustration and less padding, for a sheet or a part of a screen. */
  isCompact?: boolean;
  /** Announces the state when it appears. */
  isAlert?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
};

const SHORT_WINDOW_HEIGHT = 700;

/** An empty, blocked or failed state, centred in the space that is left. */
export function StateView({
  illustration,
  title,
  message,
  isCompact,
  isAlert,
  children,
}: StateViewProps) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const regularSize = isCompact ? 112 : 148;
  useAnnouncement(isAlert ? title : null);

  return (
    <View style={[styles.state, !isCompact && !isShortWindow && styles.padded]}>
      <Illustration name={illustration} size={isShortWindow ? 88 : regularSize} />
      <View {...(isAlert && { role: 'alert', 'aria-live': 'polite' })} style={styles.labels}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  padded: { padding: 14 },
  labels: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md },
});
