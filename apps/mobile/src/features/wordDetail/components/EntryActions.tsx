import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../../api/ApiError';
import { Button, ButtonRow, IconButton, showErrorSnackbar } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useSavedWordsStore, type SavedWord } from '../../../stores/savedWords';
import { sizes, spacing } from '../../../theme';
import { correctSpelling, type DisplayedWord } from '../displayedWord';
import { useSavedCard } from '../hooks/useSavedCard';
import type { Substitution } from '../hooks/useWordDetail';
import { generateWordImage, useImageRequestStates } from '../images/imageRequests';
import { SavedStatus } from './SavedStatus';

type Props = { word: DisplayedWord; substitution?: Substitution };

function useCanGenerateImage(card: SavedWord | undefined): boolean {
  const state = useImageRequestStates((states) => card && states[card.id]);
  if (state?.status === 'failed') return !hasErrorCode(state.error, 'content_refused');
  return !card?.imageId;
}

export function EntryActions({ word, substitution }: Props) {
  const { t } = useTranslation(['wordDetail', 'common']);
  const navigation = useNavigation();
  const { id: profileId, isReadOnly } = useActiveProfile();
  const store = useSavedWordsStore();
  const { card, isOtherMeaning } = useSavedCard(word);
  const explainInContext =
    substitution?.source === 'savedWord' && substitution.selection.context
      ? substitution.sendRequest
      : undefined;
  const hasImageButton = useCanGenerateImage(card) && !explainInContext && !isOtherMeaning;

  /** Save the word unless it is saved, then run `action` on its card. */
  function runWithCard(action?: (savedCard: SavedWord) => unknown): void {
    const savedCard = card ? Promise.resolve(card) : store.saveWord(correctSpelling(word));
    savedCard.then(action).catch(showErrorSnackbar);
  }

  const practiseButton = (
    <Button
      label={t('common:actions.practise')}
      icon="school"
      variant={hasImageButton || explainInContext || isOtherMeaning ? 'tonal' : 'primary'}
      isDisabled={isReadOnly}
      onPress={() => runWithCard(({ id }) => navigation.navigate('Practice', { wordId: id }))}
    />
  );

  return (
    <>
      {explainInContext && (
        <Button
          label={t('explainInSentence')}
          icon="sparkles"
          isDisabled={isReadOnly}
          onPress={explainInContext}
        />
      )}
      {isOtherMeaning && (
        <Button
          label={t('saveAnotherMeaning')}
          icon="bookmarks-outline"
          isDisabled={isReadOnly}
          onPress={() => store.saveAnotherMeaning(correctSpelling(word)).catch(showErrorSnackbar)}
        />
      )}
      {hasImageButton && (
        <ButtonRow>
          <Button
            label={t('image.generate')}
            icon="sparkles"
            variant="tonal"
            isDisabled={isReadOnly}
            onPress={() =>
              runWithCard((savedCard) => generateWordImage(store, profileId, savedCard))
            }
          />
          {practiseButton}
        </ButtonRow>
      )}
      <View style={styles.row}>
        <View style={styles.buttons}>
          <ButtonRow>
            {card ? (
              <SavedStatus />
            ) : (
              <Button
                label={t('common:actions.save')}
                icon="bookmark-outline"
                isDisabled={isReadOnly}
                onPress={() => runWithCard()}
              />
            )}
            {!hasImageButton && practiseButton}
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
