import { screen } from '@testing-library/react-native';

import type { Conversation, Message, Scene, TutorTurn } from '../../../api/types';
import { apiMock } from '../../../testing/apiMock';
import { EventSocket, installFakeWebSocket } from '../../../testing/fakeWebSocket';
import { renderScreen } from '../../../testing/renderScreen';
import { buildScene, mockScenes, SCENE_ID } from '../../../testing/scenes';
import { useAttempts } from '../hooks/usePendingReply';
import { TutorScreen } from '../screens/TutorScreen';

export const MESSAGES_PATH = '/conversations/conversation-1/messages';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'opening',
    role: 'tutor',
    text: 'Il fait sombre. Allume la lampe.',
    translation: 'It is dark. Turn on the lamp.',
    hint: 'Start with « Tu peux… ».',
    score: null,
    createdAt: '2025-01-08T12:00:00Z',
    ...overrides,
  };
}

export function buildTurn(id: string, text = 'Tu peux allumer le lampe ?'): TutorTurn {
  const corrections = [{ original: 'le lampe', suggested: 'la lampe', note: 'It is feminine.' }];
  const score = { grammar: 7, vocabulary: 9, naturalness: 8, task: 10, overall: 8.5, corrections };
  return {
    userMessage: buildMessage({ id, role: 'user', text, translation: null, hint: null, score }),
    tutorMessage: buildMessage({ id: `${id}-answer`, text: 'Voilà ! Où est la plante ?' }),
    turnCount: 1,
    usedObjectIds: ['object-lampe'],
  };
}

export function buildConversation(
  turns: TutorTurn[] = [],
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: 'conversation-1',
    sceneId: SCENE_ID,
    status: 'active',
    turnCount: turns.length,
    usedObjectIds: [],
    messages: [buildMessage(), ...turns.flatMap((turn) => [turn.userMessage, turn.tutorMessage])],
    ...overrides,
  };
}

export function mockConversation(conversation: Conversation) {
  apiMock.onGet(`/conversations/${conversation.id}`).reply(200, conversation);
}

export function mockTurn() {
  apiMock.onPost(MESSAGES_PATH).reply(({ data }) => {
    const { requestId, text } = JSON.parse(data);
    return [201, buildTurn(requestId, text)];
  });
}

type Options = Parameters<typeof renderScreen>[1] & { scene?: Scene; conversation?: Conversation };

export async function renderChat(options: Options = {}) {
  const { scene = buildScene(), conversation = buildConversation(), ...screenOptions } = options;
  useAttempts.setState({}, true);
  installFakeWebSocket();
  mockScenes([scene]);
  mockConversation(conversation);
  const result = renderScreen(
    <>
      <EventSocket />
      <TutorScreen />
    </>,
    { ...screenOptions, params: { sceneId: SCENE_ID } },
  );
  const field = await screen.findByLabelText('Reply in French');

  async function sendReply(text: string) {
    await result.user.paste(field, text);
    await result.user.press(screen.getByRole('button', { name: 'Send' }));
  }

  return { ...result, field, sendReply };
}
