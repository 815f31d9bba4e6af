import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Scene } from '../../../api/types';
import { Button, SheetHandle, useBottomInset, type MenuAction } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useScenePhotoUri } from '../../../stores/scenePhotos';
import { radius, spacing, useAppTheme } from '../../../theme';
import { useSceneWords } from '../hooks/useSceneWords';
import { PANEL_OVERLAP } from '../layout/computeStageLayout';
import { MissingPhoto } from './MissingPhoto';
import { ObjectList } from './ObjectList';
import { PhotoStage } from './PhotoStage';
import { SceneActions } from './SceneActions';
import { SceneHeader, useSceneHeaderHeight } from './SceneHeader';
import { SceneSummary } from './SceneSummary';

export function SceneContent({ scene }: { scene: Scene }) {
  const { t } = useTranslation(['scenes', 'common']);
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { isReadOnly } = useActiveProfile();
  const bottomInset = useBottomInset();
  const headerHeight = useSceneHeaderHeight();
  const words = useSceneWords(scene);
  const photoUri = useScenePhotoUri(scene.id);
  const [isPhotoUnreadable, setIsPhotoUnreadable] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  // The scroll offset at which the header hides the whole photo.
  const [panelOffset, setPanelOffset] = useState(0);
  const hasPhoto = photoUri !== null && !isPhotoUnreadable;
  const openTutor = () => navigation.navigate('Tutor', { sceneId: scene.id });

  const menuActions: MenuAction[] = [
    {
      label: t('scene.flashcards'),
      icon: 'school-outline',
      isDisabled: isReadOnly || !words.hasSavedWords,
      onPress: words.openFlashcards,
    },
    {
      label: t('remove.action'),
      icon: 'remove-circle-outline',
      // The tutor needs at least one word.
      isDisabled: isReadOnly || scene.objects.length <= 1,
      onPress() {
        setIsRemoving(true);
        scrollRef.current?.scrollTo({ y: panelOffset });
      },
    },
  ];

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <SceneHeader
        scene={scene}
        hasPhoto={hasPhoto}
        isOpaque={isHeaderOpaque}
        actions={menuActions}
      />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > spacing.xs)}
      >
        <View
          onLayout={({ nativeEvent }) => setPanelOffset(nativeEvent.layout.height - headerHeight)}
        >
          {hasPhoto ? (
            <PhotoStage
              uri={photoUri}
              objects={scene.objects}
              words={words}
              onError={() => setIsPhotoUnreadable(true)}
            />
          ) : (
            <MissingPhoto />
          )}
        </View>
        <View testID="scene-panel" style={[styles.panel, { backgroundColor: colors.surface }]}>
          <SheetHandle />
          <SceneSummary scene={scene} isRemoving={isRemoving} onOpenTutor={openTutor} />
          <ObjectList
            scene={scene}
            words={words}
            isRemoving={isRemoving}
            onRemoved={() => setIsRemoving(false)}
          />
        </View>
      </ScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: bottomInset, boxShadow: `0 -6px 6px ${colors.surface}` },
        ]}
      >
        {isRemoving ? (
          <Button
            label={t('common:actions.cancel')}
            variant="tonal"
            onPress={() => setIsRemoving(false)}
          />
        ) : (
          <SceneActions words={words} onOpenTutor={openTutor} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
