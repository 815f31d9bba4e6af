import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Spinner } from '../../../components';
import { radius, spacing } from '../../../theme';

const TITLE_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

export function WordListSkeleton() {
  return (
    <View style={styles.list}>
      <Skeleton height={88} style={styles.dueCard} />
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
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  dueCard: { borderRadius: radius.hero },
  searchField: { borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { borderRadius: radius.thumbnail },
  labels: { flex: 1, gap: spacing.sm },
});
