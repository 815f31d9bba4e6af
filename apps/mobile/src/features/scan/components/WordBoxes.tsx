import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '../../../geometry';
import type { PageToken } from '../../../text/types';
import { durations, useAppTheme } from '../../../theme';
import { buildHighlightPath, buildUnderlinePath } from '../boxPaths';

type Props = {
  /** In pixels. */
  photoSize: Size;
  tokens: PageToken[];
  savedTokens: ReadonlySet<PageToken>;
  selectedToken: PageToken | undefined;
};

/** The selection's outline, as a fraction of its box's height. */
const OUTLINE_WIDTH = 0.08;

/** Draws the marks of every word with four paths, whatever the length of the page. */
export function WordBoxes({ photoSize, tokens, savedTokens, selectedToken }: Props) {
  const { colors } = useAppTheme();
  const paths = useMemo(() => {
    const unsavedBoxes = tokens.flatMap((token) => (savedTokens.has(token) ? [] : token.boxes));
    const savedBoxes = [...savedTokens].flatMap((token) => token.boxes);
    return {
      unsaved: buildHighlightPath(unsavedBoxes, photoSize),
      saved: buildHighlightPath(savedBoxes, photoSize),
      underlines: buildUnderlinePath(savedBoxes, photoSize),
    };
  }, [tokens, savedTokens, photoSize]);
  const selectedBoxes = selectedToken?.boxes ?? [];

  return (
    <Animated.View entering={FadeIn.duration(durations.long)} style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}>
        <Path testID="word-boxes" d={paths.unsaved} fill={colors.wordHighlight} />
        <Path d={paths.saved} fill={colors.savedWordHighlight} />
        <Path d={paths.underlines} fill={colors.savedWordUnderline} />
        <Path
          d={buildHighlightPath(selectedBoxes, photoSize)}
          fill={colors.wordHighlight}
          stroke={colors.photoAccent}
          strokeWidth={(selectedBoxes[0]?.h ?? 0) * photoSize.height * OUTLINE_WIDTH}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
