import { act, screen, waitFor } from '@testing-library/react-native';

import { findOpenStore } from '../../../stores/savedWords/registry';
import { apiMock } from '../../../testing/apiMock';
import { PROFILE_ID } from '../../../testing/factories';
import { renderScreen } from '../../../testing/renderScreen';
import { buildNewWord, buildSyncResponse } from '../../../testing/savedWordsStore';
import { SyncBanner } from './SyncBanner';

const SYNC_PATH = `/profiles/${PROFILE_ID}/words/sync`;

async function renderAfterSyncs(syncCount) {
  const result = renderScreen(<SyncBanner />);
  const store = findOpenStore(PROFILE_ID);
  await act(async () => {
    await store.saveWord(buildNewWord('raie'));
    for (let index = 0; index < syncCount; index++) await Promise.allSettled([store.sync()]);
  });
  return result;
}

test('is hidden after two failures', async () => {
  apiMock.onPost(SYNC_PATH).networkError();

  await renderAfterSyncs(2);

  expect(screen.queryByText(/backed up/)).toBeNull();
});

test('is shown after three failures', async () => {
  apiMock.onPost(SYNC_PATH).networkError();

  await renderAfterSyncs(3);

  expect(screen.getByText('1 change isn’t backed up')).toBeVisible();
});

test('names a word that the server rejected', async () => {
  apiMock
    .onPost(SYNC_PATH)
    .reply(({ data }) => [200, buildSyncResponse({ rejected: JSON.parse(data).changes })]);

  await renderAfterSyncs(1);

  expect(screen.getByText(/couldn’t store “raie”/)).toBeVisible();
});

test('is removed when Retry succeeds', async () => {
  apiMock.onPost(SYNC_PATH).networkError();
  const { user } = await renderAfterSyncs(3);
  apiMock.onPost(SYNC_PATH).reply(200, buildSyncResponse());

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByText(/backed up/)).toBeNull());
});
