import { useFonts } from 'expo-font';
import { useWindowDimensions } from 'react-native';

import { fontAssets } from '../../../apps/mobile/src/theme';

export const CONTROLS_ELEMENT_ID = 'dev-controls';

const PHONE_HEIGHT_WITH_MARGIN = 900;

/**
 * The page of a wide window. The app runs in an iframe, so that its window dimensions and its
 * overlays are the phone's, and renders the controls into this page through a portal.
 */
export function PhoneFrame() {
  useFonts(fontAssets);
  const scale = Math.min(1, useWindowDimensions().height / PHONE_HEIGHT_WITH_MARGIN);
  return (
    <main className="preview stage">
      <div className="phone" style={{ transform: `scale(${scale})` }}>
        <iframe title="Wordglass" src="/" width={390} height={844} />
      </div>
      <aside id={CONTROLS_ELEMENT_ID} aria-label="Development controls" />
    </main>
  );
}
