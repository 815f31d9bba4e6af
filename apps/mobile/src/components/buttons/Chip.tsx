import { StyleSheet } from 'react-native';

import type { Language } from '../../text/types';
import { radius, spacing, useAppTheme } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  /** The language of `label`. */
  language?: Language;
  /** Secondary text after the label, such as a gloss. */
  detail?: string;
  trailingIcon?: IconName;
  variant?: 'tonal' | 'overlay';
};

export function Chip({
  label,
  language,
  detail,
  trailingIcon,
  variant = 'tonal',
  style,
  ...props
}: Props) {
  const { colors } = useAppTheme();
  const foreground = variant === 'tonal' ? 'primary' : 'onOverlay';
  const backgroundColor = variant === 'tonal' ? colors.primaryContainer : colors.overlay;
  return (
    <Touchable {...props} style={[styles.chip, { backgroundColor }, style]}>
      <Text variant="label" color={foreground} style={styles.label}>
        <Text language={language}>{label}</Text>
        {detail && <Text weight="regular" color="textSecondary">{`  ${detail}`}</Text>}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
