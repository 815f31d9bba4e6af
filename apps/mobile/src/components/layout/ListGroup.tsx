import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { SectionLabel } from '../content/SectionLabel';
import { Card } from './Card';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useAppTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }, style]} />;
}

/** A card of rows with dividers between them, under an optional section label. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <SectionLabel style={styles.title}>{title}</SectionLabel>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, alignSelf: 'stretch' },
  group: { gap: 6 },
  title: { marginTop: spacing.xs, marginLeft: 2 },
  card: { paddingVertical: 0 },
});
