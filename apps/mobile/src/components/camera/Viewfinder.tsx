import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePorts, type CameraHandle } from '../../ports';
import { radius, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../content/Text';
import { useTabBarInset } from '../layout/insets';
import { PhotoScreen } from './PhotoScreen';
import { ShutterButton } from './ShutterButton';

type Props = {
  toolbar: ReactNode;
  hint: string;
  isLoading: boolean;
  onCapture: (capture: () => Promise<string>) => void;
  onImport: () => void;
  onCameraError: () => void;
};

const SIDE_BUTTON_SIZE = 52;

function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** The live camera with its controls. The camera runs only while the reader can see it. */
export function Viewfinder({
  toolbar,
  hint,
  isLoading,
  onCapture,
  onImport,
  onCameraError,
}: Props) {
  const { t } = useTranslation('camera');
  const { colors } = useAppTheme();
  const { camera } = usePorts();
  const tabBarInset = useTabBarInset();
  const isFocused = useIsFocused();
  const isRunning = useIsInForeground() && isFocused;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);

  if (!isRunning && isReady) {
    setIsReady(false);
    setIsTorchOn(false);
  }

  const preview = isRunning && (
    <camera.Preview
      ref={cameraRef}
      isTorchOn={isTorchOn}
      onReady={markReady}
      onError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <PhotoScreen toolbar={toolbar} background={preview}>
      <View style={[styles.controls, { paddingBottom: tabBarInset + spacing.sm }]}>
        <View style={[styles.hint, { backgroundColor: colors.overlay }]}>
          <Text variant="secondary" weight="semibold" color="onOverlay" align="center">
            {hint}
          </Text>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="images-outline"
            label={t('import')}
            variant="overlay"
            size={SIDE_BUTTON_SIZE}
            isDisabled={isLoading}
            onPress={onImport}
          />
          <ShutterButton
            isDisabled={!isReady}
            isLoading={isLoading}
            onPress={() => cameraRef.current && onCapture(cameraRef.current.capture)}
          />
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t('torch')}
            variant={isTorchOn ? 'filled' : 'overlay'}
            size={SIDE_BUTTON_SIZE}
            isDisabled={!isReady}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, borderRadius: radius.hero },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 294,
  },
});
