import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../components';
import { formatNumber } from '../../../i18n';
import { useAppTheme } from '../../../theme';
import { getScoreColor, MAX_SCORE } from '../scoreBands';

const SIZE = 52;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreRing({ overall }: { overall: number }) {
  const { t } = useTranslation('tutor');
  const { colors } = useAppTheme();
  const score = formatNumber(overall, overall === MAX_SCORE ? 0 : 1);
  return (
    <View accessible role="img" aria-label={t('score.overall', { score })} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.outline} />
        <Circle
          {...CIRCLE}
          stroke={colors[getScoreColor(overall)]}
          strokeDasharray={[(CIRCUMFERENCE * overall) / MAX_SCORE, CIRCUMFERENCE]}
        />
      </Svg>
      <Text weight="bold" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
