import { StyleSheet, View } from 'react-native';

import { radius, toneColors, useAppTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; size?: number; tone?: Tone };

/** An icon on a tinted square, the size and shape of a thumbnail. */
export function IconTile({ icon, size = 48, tone = 'primary' }: Props) {
  const { colors } = useAppTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.min(size / 2, 30)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.thumbnail },
});
