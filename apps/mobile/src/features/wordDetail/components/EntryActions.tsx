import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, IconButton } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { sizes, spacing } from '../../../theme';
import type { DisplayedWord } from '../displayedWord';
import { useEntryActions } from '../hooks/useEntryActions';
import type { Substitution } from '../hooks/useWordDetail';
import { SavedStatus } from './SavedStatus';

type Props = { word: DisplayedWord; substitution?: Substitution };

const MAIN_BUTTONS = {
  save: { labelKey: 'common:actions.save', icon: 'bookmark-outline' },
  saveAnotherMeaning: { labelKey: 'saveAnotherMeaning', icon: 'bookmarks-outline' },
  explainInSentence: { labelKey: 'explainInSentence', icon: 'sparkles' },
} as const;

function PractiseButton({ isPrimary, onPress }: { isPrimary?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('actions.practise')}
      icon="school"
      variant={isPrimary ? 'primary' : 'tonal'}
      isDisabled={useActiveProfile().isReadOnly}
      onPress={onPress}
    />
  );
}

export function SecondaryActions({ word, substitution }: Props) {
  const { t } = useTranslation('wordDetail');
  const { isReadOnly } = useActiveProfile();
  const { isSaved, mainAction, generateImage, openPractice } = useEntryActions(word, substitution);
  return (
    <ButtonRow>
      {isSaved && mainAction && <SavedStatus />}
      {generateImage && (
        <Button
          label={t('image.generate')}
          icon="sparkles"
          variant="tonal"
          isDisabled={isReadOnly}
          onPress={generateImage}
        />
      )}
      <PractiseButton onPress={openPractice} />
    </ButtonRow>
  );
}

/** With `isCompact`, only the main row: the caller puts `SecondaryActions` in the content. */
export function EntryFooter({ word, substitution, isCompact }: Props & { isCompact: boolean }) {
  const { t } = useTranslation(['wordDetail', 'common']);
  const navigation = useNavigation();
  const { isReadOnly } = useActiveProfile();
  const { mainAction, generateImage, openPractice } = useEntryActions(word, substitution);
  const isPractiseOnlyAction = !mainAction && !generateImage;
  return (
    <>
      {!isCompact && !isPractiseOnlyAction && (
        <SecondaryActions word={word} substitution={substitution} />
      )}
      <View style={styles.row}>
        <View style={styles.buttons}>
          <ButtonRow>
            {mainAction ? (
              <Button
                label={t(MAIN_BUTTONS[mainAction.type].labelKey)}
                icon={MAIN_BUTTONS[mainAction.type].icon}
                isDisabled={isReadOnly}
                onPress={mainAction.onPress}
              />
            ) : (
              <SavedStatus />
            )}
            {!isCompact && isPractiseOnlyAction && (
              <PractiseButton isPrimary onPress={openPractice} />
            )}
          </ButtonRow>
        </View>
        <IconButton
          icon="flag-outline"
          label={t('report')}
          variant="outlined"
          size={sizes.button}
          color="textSecondary"
          onPress={() =>
            navigation.navigate('Report', { contentType: 'explanation', entry: word.entry })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  buttons: { flex: 1 },
});
