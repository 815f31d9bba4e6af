import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, Text } from '../../../components';
import { radius, shadows, useAppTheme } from '../../../theme';

const CANVAS = { width: 350, height: 370 };
const MAX_SCALE = 1.1;

// The words are part of the picture: they are the same in every interface language.
const CARDS = [
  { word: 'la tasse', illustration: 'cup', left: 6, top: 14, width: 124, rotate: '-8deg' },
  { word: 'en cykel', illustration: 'bicycle', left: 222, top: 4, width: 124, rotate: '7deg' },
  { word: 'anahtar', illustration: 'key', left: 2, top: 242, width: 110, rotate: '5deg' },
  { word: 'el limón', illustration: 'lemon', left: 234, top: 236, width: 114, rotate: '-6deg' },
  { word: 'das Buch', illustration: 'openBook', left: 112, top: 142, width: 132, rotate: '-1deg' },
] as const;

/** Decorative word cards, scaled to the space that the rest of the screen leaves. */
export function WordCollage() {
  const { colors } = useAppTheme();
  const [scale, setScale] = useState<number>();
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height, MAX_SCALE))
      }
      style={styles.frame}
    >
      {scale !== undefined && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          {CARDS.map(({ word, illustration, rotate, ...position }) => (
            <View
              key={word}
              style={[
                styles.card,
                position,
                {
                  backgroundColor: colors.surface,
                  borderColor: colors.outline,
                  transform: [{ rotate }],
                },
              ]}
            >
              <Illustration name={illustration} size={position.width * 0.68} hasCircle={false} />
              <Text weight="bold" allowFontScaling={false}>
                {word}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 5,
    minHeight: 120,
    maxHeight: CANVAS.height * MAX_SCALE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: { position: 'absolute', ...CANVAS },
  card: {
    position: 'absolute',
    alignItems: 'center',
    gap: 6,
    paddingTop: 18,
    paddingBottom: 10,
    borderRadius: radius.sheet,
    borderWidth: 1,
    ...shadows.raised,
  },
});
