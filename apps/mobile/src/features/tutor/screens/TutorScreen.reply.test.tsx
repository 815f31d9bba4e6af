import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, holdPostResponse, listPostedBodies } from '../../../testing/apiMock';
import { buildAccount, buildProfile } from '../../../testing/factories';
import { emitPartialText } from '../../../testing/fakeWebSocket';
import {
  buildConversation,
  buildTurn,
  MESSAGES_PATH,
  mockConversation,
  mockTurn,
  renderChat,
} from '../testing/renderChat';

const REPLY = 'Tu peux allumer le lampe ?';

test('shows a sent reply at once, with a typing indicator', async () => {
  holdPostResponse(MESSAGES_PATH);
  const { sendReply } = await renderChat();

  await sendReply(REPLY);

  expect(screen.getByText(REPLY)).toBeOnTheScreen();
  expect(screen.getByLabelText('The tutor is writing')).toBeOnTheScreen();
});

test("shows the tutor's text while it is being written", async () => {
  holdPostResponse(MESSAGES_PATH);
  const { sendReply } = await renderChat();
  await sendReply(REPLY);

  await emitPartialText(listPostedBodies(MESSAGES_PATH)[0].requestId, 'Voilà ! Où');

  expect(screen.getByText('Voilà ! Où')).toBeOnTheScreen();
});

test('scores a reply', async () => {
  mockTurn();
  const { sendReply } = await renderChat();

  await sendReply(REPLY);

  expect(await screen.findByLabelText('Overall 8.5 out of 10')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Grammar' })).toHaveAccessibilityValue({ now: 7 });
});

test('marks the words that a reply used', async () => {
  mockTurn();
  const { sendReply } = await renderChat();

  await sendReply(REPLY);

  expect(await screen.findByRole('button', { name: 'lampe, used' })).toBeOnTheScreen();
});

test('retries a failed reply under the same request id', async () => {
  apiMock.onPost(MESSAGES_PATH).timeout();
  const { user, sendReply } = await renderChat();
  await sendReply(REPLY);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(listPostedBodies(MESSAGES_PATH)).toHaveLength(2));
  expect(listPostedBodies(MESSAGES_PATH)[1]).toEqual(listPostedBodies(MESSAGES_PATH)[0]);
});

test('returns a failed reply to the field for editing', async () => {
  apiMock.onPost(MESSAGES_PATH).networkError();
  const { user, field, sendReply } = await renderChat();
  await sendReply(REPLY);

  await user.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(field).toHaveDisplayValue(REPLY);
});

test('shows a turn once, without an error, when only its response was lost', async () => {
  apiMock.onPost(MESSAGES_PATH).reply(({ data }) => {
    mockConversation(buildConversation([buildTurn(JSON.parse(data).requestId)]));
    return [502, ''];
  });
  const { sendReply } = await renderChat();

  await sendReply(REPLY);

  await screen.findByLabelText('Overall 8.5 out of 10');
  expect(screen.getAllByText(REPLY)).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('does not send a blank reply', async () => {
  const { sendReply } = await renderChat();

  await sendReply('  \n ');

  expect(listPostedBodies(MESSAGES_PATH)).toEqual([]);
});

test('names the limit of a reply that is too long', async () => {
  const { sendReply } = await renderChat();

  await sendReply('a'.repeat(501));

  expect(screen.getByText('Use at most 500 characters. This has 501.')).toBeOnTheScreen();
  expect(listPostedBodies(MESSAGES_PATH)).toEqual([]);
});

describe('with no turns left', () => {
  const account = buildAccount({ usage: { ...buildAccount().usage, turns: 40 } });

  test('disables the field', async () => {
    const { field } = await renderChat({ account });

    expect(field).toBeDisabled();
  });

  test('links to Plans', async () => {
    const { pressButton, navigationActions } = await renderChat({ account });

    await pressButton('See plans');

    expect(navigationActions).toMatchObject([{ name: 'Plans' }]);
  });
});

test('disables the field of a read-only profile', async () => {
  const { field } = await renderChat({ profile: buildProfile({ isReadOnly: true }) });

  expect(field).toBeDisabled();
});
