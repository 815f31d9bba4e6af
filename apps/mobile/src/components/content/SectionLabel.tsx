import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { getInterfaceLanguage } from '../../i18n';
import { Text } from './Text';

type Props = { children: string; style?: StyleProp<TextStyle> };

export function SectionLabel({ children, style }: Props) {
  return (
    <Text
      role="heading"
      aria-label={children}
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={[styles.label, style]}
    >
      {/* `textTransform` ignores the interface language, and Turkish capitalizes i as İ. */}
      {children.toLocaleUpperCase(getInterfaceLanguage())}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 13, lineHeight: 18, letterSpacing: 0.3 } });
