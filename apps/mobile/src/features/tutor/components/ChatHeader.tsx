import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scene } from '../../../api/types';
import { PickerDialog, ScreenHeader, Text, type MenuAction } from '../../../components';
import { SceneMenu, SceneThumbnail } from '../../../components/scenes';
import { formatPastDay } from '../../../i18n';
import { sizes } from '../../../theme';
import { WordChips } from './WordChips';

type Props = {
  scene: Scene;
  conversationId: string;
  usedObjectIds?: string[];
  onConversationChange: (conversationId: string) => void;
  /** Omitted while another conversation cannot be opened. */
  onCreateConversation?: () => void;
};

export function ChatHeader({ scene, conversationId, usedObjectIds = [], ...props }: Props) {
  const { t } = useTranslation('tutor');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const usedCount = scene.objects.filter(({ id }) => usedObjectIds.includes(id)).length;
  const options = scene.conversations.map(({ id, createdAt }, index) => ({
    value: id,
    label: t('history.option', {
      number: scene.conversations.length - index,
      date: formatPastDay(createdAt),
    }),
  }));
  const actions: MenuAction[] = [
    {
      label: t('newSituation'),
      icon: 'sparkles-outline',
      isDisabled: !props.onCreateConversation,
      onPress: () => props.onCreateConversation?.(),
    },
  ];
  if (options.length > 1) {
    const onPress = () => setIsPickerVisible(true);
    actions.push({ label: t('history.title'), icon: 'time-outline', onPress });
  }

  return (
    <>
      <ScreenHeader trailing={<SceneMenu scene={scene} actions={actions} />}>
        <SceneThumbnail sceneId={scene.id} size={sizes.touchTarget} />
        <View style={styles.titles}>
          <Text role="heading" variant="section" language={scene.lang} numberOfLines={2}>
            {scene.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('words.progress', { usedCount, count: scene.objects.length })}
          </Text>
        </View>
      </ScreenHeader>
      <WordChips scene={scene} usedObjectIds={usedObjectIds} />
      <PickerDialog
        label={t('history.title')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        options={options}
        value={conversationId}
        onChange={props.onConversationChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
