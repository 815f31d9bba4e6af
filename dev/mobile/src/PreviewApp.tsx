import { useMemo } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../../apps/mobile/src/App';
import { ControlPanel } from './controls/ControlPanel';
import { CONTROLS_ELEMENT_ID } from './PhoneFrame';
import { fakePorts } from './ports';
import { SignInChooser } from './testData/SignInChooser';

const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCH_PHONE_HEIGHT = 780;

export function PreviewApp() {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_NOTCH_PHONE_HEIGHT ? NOTCH_INSETS : STATUS_BAR_INSETS;
  const controlsElement = window.frameElement?.ownerDocument.getElementById(CONTROLS_ELEMENT_ID);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App ports={fakePorts} />
        <SignInChooser />
        {controlsElement && createPortal(<ControlPanel />, controlsElement)}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
