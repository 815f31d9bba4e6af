import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ResumableZoom, useTransformationState } from 'react-native-zoom-toolkit';

import type { Point, Size } from '../../../geometry';
import type { Photo } from '../../../ports';
import type { PageToken } from '../../../text/types';
import { spacing } from '../../../theme';
import { findNearestToken } from '../hitTesting';
import type { PageViewProps } from './pageViewProps';
import { WordBoxes } from './WordBoxes';

const MIN_PHOTO_WIDTH = 260;
const MAX_SCALE = 8;
const MAX_TAP_MOVEMENT = 10;
/** Shorter than ResumableZoom's own long press, which would otherwise cancel this one. */
const LONG_PRESS_DURATION_MS = 400;

/** Fit the photo into the viewport, but no narrower than is readable: a taller photo is panned. */
function fitPhoto(photo: Photo, viewport: Size): Size {
  const aspectRatio = photo.width / photo.height;
  const fittedWidth = (viewport.height - spacing.md) * aspectRatio;
  const width = Math.min(Math.max(fittedWidth, MIN_PHOTO_WIDTH), viewport.width);
  return { width, height: width / aspectRatio };
}

export function PagePhoto({
  photo,
  page,
  savedTokens,
  selectedToken,
  onTokenPress,
  onTokenLongPress,
}: PageViewProps & { photo: Photo }) {
  const { t } = useTranslation('scan');
  const { state: zoom, onUpdate } = useTransformationState('common');
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const photoSize = fitPhoto(photo, viewportSize);

  function selectToken(point: Point, onToken: (token: PageToken) => void): void {
    const token = findNearestToken(page.tokens, point, {
      viewportSize,
      photoSize,
      scale: zoom.scale.get(),
      translateX: zoom.translateX.get(),
      translateY: zoom.translateY.get(),
    });
    if (token) onToken(token);
  }

  // ResumableZoom's own tap waits 500 ms for a second tap, so taps are recognized outside it.
  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .maxDistance(MAX_TAP_MOVEMENT)
    .runOnJS(true)
    .onStart((point) => selectToken(point, onTokenPress));
  const longPress = Gesture.LongPress()
    .withTestId('page-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart((point) => selectToken(point, onTokenLongPress));

  return (
    <GestureDetector gesture={Gesture.Race(tap, longPress)}>
      <View
        testID="page-viewport"
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        <ResumableZoom onUpdate={onUpdate} maxScale={MAX_SCALE} tapsEnabled={false} extendGestures>
          <View testID="page-photo" style={photoSize}>
            {/* A disk cache would keep the photo after its file is deleted. */}
            <Image
              source={photo.uri}
              accessible
              accessibilityLabel={t('photo')}
              cachePolicy="none"
              allowDownscaling={false}
              contentFit="fill"
              pointerEvents="none"
              style={StyleSheet.absoluteFill}
            />
            {page.tokens.length > 0 && (
              <WordBoxes
                photoSize={photo}
                tokens={page.tokens}
                savedTokens={savedTokens}
                selectedToken={selectedToken}
              />
            )}
          </View>
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
