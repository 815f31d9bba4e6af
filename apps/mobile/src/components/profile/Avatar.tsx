import { StyleSheet, View } from 'react-native';

import { useProfiles } from '../../api/profiles';
import { getInterfaceLanguage } from '../../i18n';
import { avatarColors, radius } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

type Props = {
  name: string;
  /** Omit it for a profile that is being created, which gets the next colour. */
  profileId?: string;
  size?: number;
};

/** A profile's initial. The colour follows the profile's index, so no two in an account match. */
export function Avatar({ name, profileId, size = 40 }: Props) {
  const { data: profiles = [] } = useProfiles();
  const savedIndex = profiles.findIndex(({ id }) => id === profileId);
  const index = savedIndex < 0 ? profiles.length : savedIndex;
  const { background, foreground } = avatarColors[index % avatarColors.length] ?? avatarColors[0];
  const [initial] = name.trim().normalize('NFC');

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      {initial ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial.toLocaleUpperCase(getInterfaceLanguage())}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="photoAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
