import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, toneColors, useAppTheme, type Tone } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { useAnnouncement } from './useAnnouncement';

export type Action = { label: string; onPress: () => void };

type Props = {
  title: string;
  message?: string;
  icon: IconName;
  tone?: Tone;
  /** Links under the message. */
  actions?: Action[];
  /** Makes the whole banner a button with a chevron; use it instead of `actions`. */
  onPress?: () => void;
  /** Announces the banner when it appears. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  title,
  message,
  icon,
  tone = 'warning',
  actions = [],
  onPress,
  isAlert,
  style,
}: Props) {
  const { colors } = useAppTheme();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(isAlert ? title : null);

  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <Text weight="semibold" color={foreground}>
          {title}
        </Text>
        {message && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Touchable key={action.label} onPress={() => action.onPress()} style={styles.action}>
                <Text variant="secondary" weight="bold" color={foreground} style={styles.link}>
                  {action.label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={[bannerStyle, styles.centered]}>
        {content}
        <Icon name="chevron-forward" size={18} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View {...(isAlert && { role: 'alert', 'aria-live': 'polite' })} style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  centered: { alignItems: 'center' },
  body: { flex: 1 },
  // The links' 44 dp targets reach into the banner's padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  action: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.md },
  link: { textDecorationLine: 'underline' },
});
