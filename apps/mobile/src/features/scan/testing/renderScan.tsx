import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePorts } from '../../../testing/fakePorts';
import { buildRecognizedBlocks } from '../../../testing/recognizedBlocks';
import { renderScreen } from '../../../testing/renderScreen';
import { ScanScreen } from '../screens/ScanScreen';

type Options = Parameters<typeof renderScreen>[1];

export const MENU_BLOCKS = buildRecognizedBlocks([['Raie au beurre 19', 'Soupe à l’oignon 8']]);

/** Render Scan and take a photo, whose recognition yields the menu unless `ports` says otherwise. */
export async function renderScan(options: Options = {}) {
  const recognize = jest.fn().mockResolvedValue(MENU_BLOCKS);
  const ports = createFakePorts({ textRecognition: { recognize } });
  const result = renderScreen(<ScanScreen />, { ports, ...options });
  await result.user.press(await screen.findByRole('button', { name: 'Take photo' }));
  // The photo fits this viewport at 300×400, 6 dp below its top.
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 412 } },
  });
  return result;
}
