import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
