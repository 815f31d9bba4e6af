import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeakButton } from '../../../components';
import type { Language } from '../../../text/types';
import { sizes, spacing } from '../../../theme';

type Props = { text: string; language: Language; children: ReactNode };

/** The width that the button takes from the row. Its target reaches into the gutter. */
export const SPEAK_COLUMN_WIDTH = sizes.touchTarget - spacing.sm;

/** `children` with a button beside their first line that speaks `text`. */
export function SpokenRow({ text, language, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.body}>{children}</View>
      <SpeakButton text={text} language={language} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  body: { flex: 1 },
  button: { marginTop: -spacing.sm, marginRight: -spacing.sm },
});
