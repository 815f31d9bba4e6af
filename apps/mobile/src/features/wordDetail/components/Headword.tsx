import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeakButton, Text } from '../../../components';
import { useHeadwordVariant } from '../../../components/words';
import type { Language } from '../../../text/types';
import { spacing } from '../../../theme';

type Props = { text: string; language: Language; canSpeak?: boolean; children?: ReactNode };

const SPEAK_BUTTON_SIZE = 48;
const RESERVED_WIDTH = spacing.gutter * 2 + spacing.md + SPEAK_BUTTON_SIZE;

export function Headword({ text, language, canSpeak = true, children }: Props) {
  const variant = useHeadwordVariant(text, RESERVED_WIDTH);
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant={variant} language={language} style={styles.text}>
          {text}
        </Text>
        {canSpeak && (
          <SpeakButton text={text} language={language} variant="tonal" size={SPEAK_BUTTON_SIZE} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: SPEAK_BUTTON_SIZE,
  },
  text: { flex: 1 },
});
