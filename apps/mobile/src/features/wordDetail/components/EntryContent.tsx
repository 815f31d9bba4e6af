import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ReadOnlyBanner, Text, useAnnouncement, useProfileFlag } from '../../../components';
import { useWordImageSource, WordImage } from '../../../components/words';
import type { WordSelection } from '../../../routes';
import { radius } from '../../../theme';
import type { DisplayedWord } from '../displayedWord';
import { useSavedMatch } from '../hooks/useSavedMatch';
import type { Substitution } from '../hooks/useWordDetail';
import { ContextCard } from './ContextCard';
import { DeleteWordButton } from './DeleteWordButton';
import { SecondaryActions } from './EntryActions';
import { EntryHeader } from './EntryHeader';
import { ExampleList } from './ExampleList';
import { ImageSection } from './ImageSection';
import { SpokenRow } from './SpokenRow';
import { SubstitutionNotice } from './SubstitutionNotice';
import { TranslationRow } from './TranslationRow';

type Props = {
  word: DisplayedWord;
  selection?: WordSelection;
  substitution?: Substitution;
  /** Moves the secondary buttons here from the footer, with the image beside its button. */
  isCompact: boolean;
};

const SCENE_CROP_SIZE = 148;

function SceneCrop({ word }: { word: DisplayedWord }) {
  const { sourceType, sceneId = null, sceneBox = null } = word;
  const sceneWord = { sourceType, sceneId, sceneBox, imagePath: null };
  if (!useWordImageSource(sceneWord)) return null;
  return (
    <View style={styles.sceneCrop}>
      <WordImage word={sceneWord} size={SCENE_CROP_SIZE} borderRadius={radius.hero} />
    </View>
  );
}

export function EntryContent({ word, selection, substitution, isCompact }: Props) {
  const { t } = useTranslation('wordDetail');
  const { entry, context } = word;
  const { term, correctedTerm, contextTranslation, explainLang } = entry;
  const { savedWord, isOtherMeaning } = useSavedMatch(word);
  const rememberedToggle = useProfileFlag('isTranslationVisible');
  // With nothing to translate, the switch only reveals a note, which is not worth remembering.
  const transientToggle = useState(false);
  const [isTranslated = false, setIsTranslated] =
    entry.lang === explainLang ? transientToggle : rememberedToggle;
  useAnnouncement(entry.explanation);

  const exactMatch = isOtherMeaning ? undefined : savedWord;
  const imageSection = exactMatch && <ImageSection savedWord={exactMatch} />;
  return (
    <>
      <EntryHeader word={word} />
      <ReadOnlyBanner />
      {substitution && <SubstitutionNotice substitution={substitution} hasOwnContext={!!context} />}
      {correctedTerm && (
        <Banner
          tone="primary"
          icon="text-outline"
          title={t('corrected.title')}
          message={t('corrected.message', { term, correctedTerm })}
        />
      )}
      {!isCompact && imageSection}
      {!exactMatch?.imageId && <SceneCrop word={word} />}
      <TranslationRow entry={entry} isOn={isTranslated} onChange={setIsTranslated} />
      <SpokenRow text={entry.explanation} language={explainLang}>
        <Text aria-live="polite" variant="explanation" language={explainLang}>
          {entry.explanation}
        </Text>
      </SpokenRow>
      {context && (
        <ContextCard
          term={term}
          lang={entry.lang}
          sourceType={word.sourceType}
          context={{ text: context, startIndex: word.contextStartIndex }}
          translation={
            isTranslated && contextTranslation
              ? { text: contextTranslation, language: explainLang }
              : undefined
          }
          editableSelection={selection}
        />
      )}
      <ExampleList entry={entry} isTranslated={isTranslated} />
      {isCompact && imageSection}
      {isCompact && <SecondaryActions word={word} substitution={substitution} />}
      {exactMatch && <DeleteWordButton savedWord={exactMatch} />}
    </>
  );
}

const styles = StyleSheet.create({ sceneCrop: { alignItems: 'center' } });
