import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Spinner } from '../../../components';
import { radius, spacing } from '../../../theme';

const TITLE_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

export function WordListSkeleton() {
  return (
    <View style={styles.list}>
      <View style={styles.dueCard}>
        <Skeleton height="100%" style={styles.dueCardFill} />
        <Spinner />
      </View>
      <Skeleton height={48} style={styles.searchField} />
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <Skeleton width={48} height={48} style={styles.thumbnail} />
          <View style={styles.labels}>
            <Skeleton width={width} />
            <Skeleton width="75%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes the space that is left, so that placeholders never scroll.
  list: { height: 0, flexGrow: 1, gap: spacing.md, overflow: 'hidden' },
  dueCard: { height: 88, justifyContent: 'center' },
  dueCardFill: { position: 'absolute', borderRadius: radius.hero },
  searchField: { borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { borderRadius: radius.thumbnail },
  labels: { flex: 1, gap: spacing.sm },
});
