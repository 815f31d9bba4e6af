import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversation } from '../../../api/conversations';
import type { Scene } from '../../../api/types';
import { Banner, ErrorState, Screen } from '../../../components';
import { buildChatRows } from '../chatRows';
import { ActiveChat } from './ActiveChat';
import { ChatHeader } from './ChatHeader';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './MessageList';

/** Shows the scene's active conversation, or a closed one that the reader picked. */
export function SceneChat({ scene, activeId }: { scene: Scene; activeId: string }) {
  const { t } = useTranslation('tutor');
  const [conversationId, setConversationId] = useState(activeId);
  const query = useConversation({ id: conversationId, sceneId: scene.id });
  const conversation = query.data;

  if (conversation && conversationId === activeId) {
    return (
      <ActiveChat
        scene={scene}
        conversation={conversation}
        onConversationChange={setConversationId}
      />
    );
  }

  const header = (
    <ChatHeader
      scene={scene}
      conversationId={conversationId}
      usedObjectIds={conversation?.usedObjectIds}
      onConversationChange={setConversationId}
    />
  );
  if (!conversation) {
    return (
      <Screen header={header}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <ChatSkeleton />
        )}
      </Screen>
    );
  }

  const returnAction = { label: t('history.return'), onPress: () => setConversationId(activeId) };
  return (
    <Screen
      layout="list"
      header={header}
      footer={
        <Banner
          tone="primary"
          icon="time-outline"
          title={t('history.closed')}
          actions={[returnAction]}
        />
      }
    >
      <MessageList key={conversationId} scene={scene} rows={buildChatRows(conversation)} />
    </Screen>
  );
}
