import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpeakButton, Text } from '../../../components';
import type { Language } from '../../../text/types';
import { spacing, typography } from '../../../theme';

type Props = { text: string; language: Language; canSpeak?: boolean; children?: ReactNode };

const SPEAK_BUTTON_SIZE = 48;
const RESERVED_WIDTH = spacing.gutter * 2 + spacing.md + SPEAK_BUTTON_SIZE;
/** The mean width of a letter of Inter Bold, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.56;
const VARIANTS = ['headword', 'title', 'heading'] as const;

/** The word in the largest size that keeps a long compound on one line, with `children` below. */
export function Headword({ text, language, canSpeak = true, children }: Props) {
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const letterCount = Math.max(...text.split(' ').map((word) => word.length));
  const variant = VARIANTS.find(
    (name) => letterCount * typography[name].fontSize * LETTER_WIDTH_RATIO <= availableWidth,
  );
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant={variant ?? 'section'} language={language} style={styles.text}>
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
