import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import type { Language } from '../../../text/types';
import { radius, spacing, useAppTheme } from '../../../theme';
import type { DraftToken } from '../termDraft';

type Props = { tokens: DraftToken[]; language: Language; onToggle: (token: DraftToken) => void };

export function TokenPicker({ tokens, language, onToggle }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.tokens}>
      {tokens.map((token) => (
        <Touchable
          key={token.startIndex}
          role="checkbox"
          aria-checked={token.isSelected}
          onPress={() => onToggle(token)}
          style={[
            styles.token,
            { backgroundColor: token.isSelected ? colors.primary : colors.surfaceVariant },
          ]}
        >
          <Text
            weight="medium"
            color={token.isSelected ? 'onPrimary' : 'text'}
            align="center"
            language={language}
          >
            {token.text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tokens: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  token: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.thumbnail,
  },
});
