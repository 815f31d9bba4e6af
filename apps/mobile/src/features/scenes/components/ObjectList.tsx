import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scene, SceneObject } from '../../../api/types';
import { Divider, IconButton, ListRow } from '../../../components';
import { getShortMeaning, WordThumbnail } from '../../../components/words';
import { useActiveProfile } from '../../../stores/activeProfile';
import { spacing } from '../../../theme';
import type { SceneWords } from '../hooks/useSceneWords';
import { RemoveObjectDialog } from './RemoveObjectDialog';

type Props = {
  scene: Scene;
  words: SceneWords;
  /** Replaces the save toggles with remove buttons. */
  isRemoving: boolean;
  onRemoved: () => void;
};

export function ObjectList({ scene, words, isRemoving, onRemoved }: Props) {
  const { t } = useTranslation('scenes');
  const { isReadOnly } = useActiveProfile();
  // The object outlasts `isVisible`, so that the dialog keeps its title while it fades out.
  const [removal, setRemoval] = useState<{ object: SceneObject; isVisible: boolean }>();

  function renderAction(object: SceneObject) {
    const { label } = object;
    return isRemoving ? (
      <IconButton
        icon="remove-circle"
        label={t('remove.label', { label })}
        color="error"
        onPress={() => setRemoval({ object, isVisible: true })}
        style={styles.action}
      />
    ) : (
      <IconButton
        role="checkbox"
        aria-checked={words.isSaved(object)}
        icon={words.isSaved(object) ? 'bookmark' : 'bookmark-outline'}
        label={t('scene.saveWord', { label })}
        color="primary"
        isDisabled={isReadOnly}
        onPress={() => words.toggleWord(object)}
        style={styles.action}
      />
    );
  }

  return (
    <View>
      {scene.objects.map((object, index) => (
        <Fragment key={object.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={object.label}
            language={scene.lang}
            subtitle={getShortMeaning(object.entry)}
            leading={
              <WordThumbnail
                word={{
                  sourceType: 'scene',
                  sceneId: scene.id,
                  sceneBox: object.box,
                  imagePath: null,
                }}
              />
            }
            trailing={renderAction(object)}
            onPress={() => words.openWord(object)}
          />
        </Fragment>
      ))}
      {removal && (
        <RemoveObjectDialog
          sceneId={scene.id}
          {...removal}
          onClose={() => setRemoval({ ...removal, isVisible: false })}
          onRemoved={onRemoved}
        />
      )}
    </View>
  );
}

// Aligns the icon, not its target, with the gutter.
const styles = StyleSheet.create({ action: { marginRight: -spacing.md } });
