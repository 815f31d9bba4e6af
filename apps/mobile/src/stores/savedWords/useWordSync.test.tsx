import { renderHook, waitFor } from '@testing-library/react-native';

import { PortsProvider } from '../../ports';
import { apiMock } from '../../testing/apiMock';
import { ACCOUNT_ID, buildProfile, PROFILE_ID, PROFILE_SCOPE } from '../../testing/factories';
import { createFakePorts } from '../../testing/fakePorts';
import { renderScreen } from '../../testing/renderScreen';
import { buildNewWord, buildSyncResponse, buildWordChange } from '../../testing/savedWordsStore';
import { readWordRecords, storeSavedWords } from '../../testing/words';
import { setActiveProfileId } from '../activeProfile';
import { findOpenStore, openSavedWordsStore } from './registry';
import { useSyncAllProfiles, useWordSync } from './useWordSync';

const OTHER_SCOPE = { accountId: ACCOUNT_ID, profileId: '5e2f8a17-9c3b-4d61-b0a4-1f7c6e9d2b03' };

function WordSync() {
  useWordSync();
  return null;
}

function mockSync(profileId) {
  return apiMock.onPost(`/profiles/${profileId}/words/sync`);
}

beforeEach(() => setActiveProfileId(ACCOUNT_ID, PROFILE_ID));

test('pulls the active profile’s words', async () => {
  mockSync(PROFILE_ID).reply(200, buildSyncResponse({ changes: [buildWordChange('raie')] }));

  renderScreen(<WordSync />);

  await waitFor(async () => expect(await readWordRecords()).toMatchObject([{ id: 'raie' }]));
});

test('erases a profile that another phone deleted', async () => {
  await storeSavedWords(OTHER_SCOPE, [{}]);
  mockSync(OTHER_SCOPE.profileId).reply(410, { code: 'profile_deleted' });

  const { ports } = renderScreen(<WordSync />);

  await waitFor(() =>
    expect(ports.files.delete).toHaveBeenCalledWith(`${ACCOUNT_ID}/${OTHER_SCOPE.profileId}`),
  );
  expect(await readWordRecords(OTHER_SCOPE)).toEqual([]);
});

test('keeps the words when the server answers 404', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{}]);
  mockSync(PROFILE_ID).reply(404, { code: 'not_found' });

  renderScreen(<WordSync />);

  await waitFor(() =>
    expect(findOpenStore(PROFILE_ID).state.getState().consecutiveSyncFailureCount).toBe(1),
  );
  expect(await readWordRecords()).toHaveLength(1);
});

test('useSyncAllProfiles counts the changes that could not be sent', async () => {
  const ports = createFakePorts();
  await openSavedWordsStore(PROFILE_SCOPE, ports.files).saveWord(buildNewWord('raie'));
  await openSavedWordsStore(OTHER_SCOPE, ports.files).saveWord(buildNewWord('tasse'));
  mockSync(PROFILE_ID).reply(200, buildSyncResponse());
  mockSync(OTHER_SCOPE.profileId).networkError();
  const { result } = renderHook(useSyncAllProfiles, {
    wrapper: ({ children }) => <PortsProvider ports={ports}>{children}</PortsProvider>,
  });

  const count = await result.current([buildProfile(), buildProfile({ id: OTHER_SCOPE.profileId })]);

  expect(count).toBe(1);
});
