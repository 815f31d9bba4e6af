import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

const SIZE = 48;

/** An icon on a tinted square, the size and shape of a thumbnail. */
export function IconTile({ icon }: { icon: IconName }) {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={icon} size={SIZE / 2} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
});
