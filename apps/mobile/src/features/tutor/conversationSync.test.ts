import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildStorageKey } from '../../storage/keys';
import { apiMock } from '../../testing/apiMock';
import { PROFILE_SCOPE } from '../../testing/factories';
import { buildScene, SCENE_ID } from '../../testing/scenes';
import { downloadChangedConversations, eraseDeletedConversations } from './conversationSync';
import { buildConversation, mockConversation } from './testing/renderChat';

const SCENE_PATH = `/scenes/${SCENE_ID}`;

function downloadConversations() {
  return downloadChangedConversations(PROFILE_SCOPE, [buildScene()], new AbortController().signal);
}

async function listSceneKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(SCENE_ID));
}

beforeEach(async () => {
  mockConversation(buildConversation());
  await downloadConversations();
  await AsyncStorage.setItem(buildStorageKey(PROFILE_SCOPE, `${SCENE_ID}:draft`), '"Tu peux"');
});

test('erases the conversation and draft of a scene that another phone deleted', async () => {
  apiMock.onGet(SCENE_PATH).reply(404, { code: 'not_found' });

  await eraseDeletedConversations(PROFILE_SCOPE, []);

  expect(await listSceneKeys()).toEqual([]);
});

test.each([
  ['has the scene', 200, buildScene()],
  ['fails', 503, { code: 'service_unavailable' }],
])('keeps both for an unlisted scene when the server %s', async (_name, status, body) => {
  apiMock.onGet(SCENE_PATH).reply(status, body);

  await Promise.allSettled([eraseDeletedConversations(PROFILE_SCOPE, [])]);

  expect(await listSceneKeys()).toHaveLength(2);
});

test('checks a deleted scene only once', async () => {
  apiMock.onGet(SCENE_PATH).reply(404, { code: 'not_found' });
  await eraseDeletedConversations(PROFILE_SCOPE, []);
  apiMock.resetHistory();

  await eraseDeletedConversations(PROFILE_SCOPE, []);

  expect(apiMock.history.get).toEqual([]);
});
