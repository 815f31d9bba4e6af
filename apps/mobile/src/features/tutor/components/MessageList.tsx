import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { Scene } from '../../../api/types';
import { Illustration, Text } from '../../../components';
import { spacing } from '../../../theme';
import type { ChatRow } from '../chatRows';
import { Bubble } from './Bubble';
import { ScoreCard } from './ScoreCard';
import { TutorMessage } from './TutorMessage';
import { TypingBubble } from './TypingBubble';

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

type Props = { scene: Scene; rows: ChatRow[]; footer?: ReactElement };

function Introduction() {
  const { t } = useTranslation('tutor');
  return (
    <View style={styles.introduction}>
      <Illustration name="chat" size={72} />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('introduction')}
      </Text>
    </View>
  );
}

function RowContent({ scene, row }: { scene: Scene; row: ChatRow }) {
  switch (row.type) {
    case 'tutor':
      return <TutorMessage scene={scene} message={row.message} />;
    case 'user':
      return (
        <Bubble isOwn>
          <Text selectable color="onPrimary" language={scene.lang}>
            {row.text}
          </Text>
        </Bubble>
      );
    case 'score':
      return <ScoreCard {...row} language={scene.lang} />;
    case 'typing':
      return <TypingBubble requestId={row.requestId} language={scene.lang} />;
  }
}

export function MessageList({ scene, rows, footer }: Props) {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isNearEndRef = useRef(true);
  const shouldShowEnd = rows.at(-1)?.type === 'typing' || footer !== undefined;
  // The list follows new rows only while it is near its end, but a sent reply or footer is always shown.
  useEffect(() => {
    if (shouldShowEnd) listRef.current?.scrollToEnd({ animated: true });
  }, [shouldShowEnd]);

  function trackPosition({
    contentSize,
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isNearEndRef.current = distanceFromEnd < layoutMeasurement.height;
  }

  // The keyboard, a notice or a longer draft shortens the list, which would hide the current task.
  function keepEndVisible(): void {
    if (isNearEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RowContent scene={scene} row={item} />
        </View>
      )}
      ListHeaderComponent={Introduction}
      ListFooterComponent={<View style={styles.row}>{footer}</View>}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      onScroll={({ nativeEvent }) => trackPosition(nativeEvent)}
      onLayout={keepEndVisible}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: 40,
    paddingBottom: spacing.lg,
  },
});
