import { StyleSheet } from 'react-native';

import { Skeleton, Spinner } from '../../../components';
import { radius } from '../../../theme';

export function ChatSkeleton() {
  return (
    <>
      <Skeleton height={96} style={[styles.bubble, styles.other]} />
      <Skeleton height={56} style={[styles.bubble, styles.own]} />
      <Skeleton height={96} style={[styles.bubble, styles.other]} />
      <Spinner />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radius.hero },
  other: { width: '80%' },
  own: { width: '60%', alignSelf: 'flex-end' },
});
