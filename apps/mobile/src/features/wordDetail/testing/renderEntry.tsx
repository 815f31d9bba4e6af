import { screen } from '@testing-library/react-native';

import type { WordEntry } from '../../../api/types';
import type { WordSelection } from '../../../routes';
import { apiMock } from '../../../testing/apiMock';
import { buildWordEntry } from '../../../testing/factories';
import { buildSelection } from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { WordDetailScreen } from '../screens/WordDetailScreen';

type Options = Parameters<typeof renderScreen>[1] & {
  entry?: Partial<WordEntry>;
  selection?: WordSelection;
};

/** Render Word detail for `selection`, which the server explains with `entry`, and wait for it. */
export async function renderEntry({
  entry,
  selection = buildSelection(),
  ...options
}: Options = {}) {
  apiMock.onPost('/explain').reply(200, buildWordEntry(entry));
  const view = renderScreen(<WordDetailScreen />, { params: { selection }, ...options });
  await screen.findByRole('heading', { name: 'Examples' });
  return view;
}
