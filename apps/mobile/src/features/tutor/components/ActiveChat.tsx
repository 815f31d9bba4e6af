import type { Conversation, Scene } from '../../../api/types';
import { Screen, useAnnouncement } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { buildChatRows } from '../chatRows';
import { useConversationCreation } from '../hooks/useConversationCreation';
import { usePendingReply } from '../hooks/usePendingReply';
import { useRecap } from '../hooks/useRecap';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { MessageList } from './MessageList';
import { RecapCard } from './RecapCard';

type Props = {
  scene: Scene;
  conversation: Conversation;
  onConversationChange: (conversationId: string) => void;
};

export function ActiveChat({ scene, conversation, onConversationChange }: Props) {
  const { isReadOnly } = useActiveProfile();
  const pendingReply = usePendingReply(conversation);
  const creation = useConversationCreation(scene.id);
  const { hasRecap, dismissRecap } = useRecap(scene, conversation);
  useAnnouncement(conversation.messages.at(-1)?.text);

  const { reply, isSending } = pendingReply;
  const runningRequestId = isSending ? reply?.requestId : creation.runningRequestId;
  const canCreateConversation = !isReadOnly && !reply && !runningRequestId;

  function sendReply(text: string): void {
    if (hasRecap) dismissRecap();
    creation.clearError();
    pendingReply.sendReply(text);
  }

  return (
    <Screen
      layout="list"
      header={
        <ChatHeader
          scene={scene}
          conversationId={conversation.id}
          usedObjectIds={conversation.usedObjectIds}
          onConversationChange={onConversationChange}
          onCreateConversation={canCreateConversation ? creation.startCreation : undefined}
        />
      }
      footer={
        <ChatFooter
          scene={scene}
          pendingReply={pendingReply}
          creation={creation}
          onSend={sendReply}
        />
      }
    >
      <MessageList
        scene={scene}
        rows={buildChatRows(conversation, { reply, runningRequestId })}
        footer={
          hasRecap && canCreateConversation ? (
            <RecapCard
              messages={conversation.messages}
              language={scene.lang}
              onCreateConversation={creation.startCreation}
              onDismiss={dismissRecap}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
