import { StyleSheet, View } from 'react-native';

import { Skeleton, Spinner } from '../../../components';
import { radius, sizes, spacing } from '../../../theme';

export function ChatSkeleton() {
  return (
    <View style={styles.chat}>
      <View style={styles.spinner}>
        <Spinner />
      </View>
      <Skeleton height={96} style={[styles.bubble, styles.other]} />
      <Skeleton height={56} style={[styles.bubble, styles.own]} />
      <Skeleton height={96} style={[styles.bubble, styles.other]} />
      <Skeleton height={sizes.button} style={styles.replyField} />
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { flexGrow: 1, gap: spacing.md },
  spinner: { flexGrow: 1, justifyContent: 'center' },
  bubble: { borderRadius: radius.hero },
  other: { width: '80%' },
  own: { width: '60%', alignSelf: 'flex-end' },
  replyField: { borderRadius: radius.pill },
});
