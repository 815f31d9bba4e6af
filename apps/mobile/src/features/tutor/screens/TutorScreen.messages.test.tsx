import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, listPostedBodies } from '../../../testing/apiMock';
import { buildScene } from '../../../testing/scenes';
import {
  buildConversation,
  buildMessage,
  buildTurn,
  mockConversation,
  renderChat,
} from '../testing/renderChat';

const CONVERSATIONS_PATH = '/scenes/scene-1/conversations';
const usedObjectIds = buildScene().objects.map(({ id }) => id);
const COMPLETED_CONVERSATION = buildConversation([buildTurn('reply-1')], { usedObjectIds });

test.each([
  ['Translate', 'It is dark. Turn on the lamp.'],
  ['Hint', 'Start with « Tu peux… ».'],
])('hides its text until %s is pressed', async (name, text) => {
  const { user } = await renderChat();
  expect(screen.queryByText(text)).toBeNull();

  await user.press(screen.getByRole('button', { name }));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("opens one of the scene's words with its own entry", async () => {
  const { user, navigationActions } = await renderChat();

  await user.press(screen.getByRole('link', { name: 'lampe' }));

  expect(navigationActions).toMatchObject([
    { name: 'WordDetail', params: { sceneWord: { entry: { lemma: 'lampe' } } } },
  ]);
});

test('looks any other word up with its own sentence', async () => {
  const { user, navigationActions } = await renderChat();

  await user.press(screen.getByRole('link', { name: 'la' }));

  const selection = { term: 'la', context: { text: 'Allume la lampe.', startIndex: 7 } };
  expect(navigationActions).toMatchObject([{ name: 'WordDetail', params: { selection } }]);
});

test('reports a message by its id', async () => {
  const { user, navigationActions } = await renderChat();

  await user.press(screen.getByRole('button', { name: 'Report this message' }));

  expect(navigationActions).toMatchObject([{ name: 'Report', params: { messageId: 'opening' } }]);
});

test('shows sub-scores on the latest score card only', async () => {
  await renderChat({ conversation: buildConversation([buildTurn('first'), buildTurn('second')]) });

  expect(screen.getAllByLabelText('Overall 8.5 out of 10')).toHaveLength(2);
  expect(screen.getAllByRole('progressbar', { name: 'Grammar' })).toHaveLength(1);
});

test('removes the recap when the reader keeps talking', async () => {
  const { user } = await renderChat({ conversation: COMPLETED_CONVERSATION });

  await user.press(await screen.findByRole('button', { name: 'Keep talking' }));

  await waitFor(() => expect(screen.queryByText('You used every word')).toBeNull());
});

test('retries a failed new situation under the same request id', async () => {
  apiMock.onPost(CONVERSATIONS_PATH).timeout();
  const { user } = await renderChat({ conversation: COMPLETED_CONVERSATION });
  await user.press(await screen.findByRole('button', { name: 'New situation' }));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(listPostedBodies(CONVERSATIONS_PATH)).toHaveLength(2));
  expect(listPostedBodies(CONVERSATIONS_PATH)[1]).toEqual(listPostedBodies(CONVERSATIONS_PATH)[0]);
});

test('opens a closed conversation without a reply field', async () => {
  const [summary] = buildScene().conversations;
  const scene = buildScene({
    conversations: [summary, { ...summary, id: 'closed', status: 'closed' }],
  });
  const messages = [buildMessage({ text: 'Bonjour' })];
  mockConversation(buildConversation([], { id: 'closed', status: 'closed', messages }));
  const { user } = await renderChat({ scene });

  await user.press(screen.getByRole('button', { name: 'More options' }));
  await user.press(await screen.findByRole('button', { name: 'Conversations' }));
  await user.press(await screen.findByRole('radio', { name: /Situation 1/ }));

  expect(await screen.findByRole('link', { name: 'Bonjour' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reply in French')).toBeNull();
});
