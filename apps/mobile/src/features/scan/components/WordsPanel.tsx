import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, ButtonRow, IconButton, ReadOnlyBanner } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import type { Language, PageToken, ParsedPage } from '../../../text/types';
import { useSuggestions } from '../hooks/useSuggestions';
import { Panel } from './Panel';
import { SuggestionList } from './SuggestionList';

type Props = {
  page: ParsedPage;
  language: Language;
  savedCount: number;
  onTokenPress: (token: PageToken) => void;
  onNextPage: () => void;
};

/** Below this window width, both buttons fit one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

/** The panel of a recognized page: its word count and actions, or its suggested words. */
export function WordsPanel({ page, language, savedCount, onTokenPress, onNextPage }: Props) {
  const { t } = useTranslation('scan');
  const { isReadOnly } = useActiveProfile();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const suggestions = useSuggestions(page, language);
  const [areSuggestionsOpen, setAreSuggestionsOpen] = useState(false);

  function openSuggestions(): void {
    setAreSuggestionsOpen(true);
    if (!suggestions.words) suggestions.requestSuggestions();
  }

  if (areSuggestionsOpen) {
    const hideButton = (
      <IconButton
        icon="chevron-down"
        label={t('suggestions.hide')}
        color="textSecondary"
        onPress={() => setAreSuggestionsOpen(false)}
      />
    );
    return (
      <Panel title={t('suggestions.title')} trailing={hideButton} hasLookupCount>
        <SuggestionList suggestions={suggestions} language={language} onTokenPress={onTokenPress} />
      </Panel>
    );
  }

  const wordCountText = t('wordCount', { count: page.tokens.length });
  const savedCountText = savedCount > 0 ? ` · ${t('savedCount', { count: savedCount })}` : '';
  return (
    <Panel title={t('tapAnyWord')} subtitle={wordCountText + savedCountText} hasLookupCount>
      <ReadOnlyBanner />
      <ButtonRow>
        <Button
          label={t('nextPage')}
          icon={hasIcons ? 'camera' : undefined}
          variant="tonal"
          isCompact={!hasIcons}
          onPress={onNextPage}
        />
        {!isReadOnly && (
          <Button
            label={t(suggestions.words ? 'suggestions.show' : 'suggestWords')}
            icon={hasIcons ? 'sparkles' : undefined}
            isCompact={!hasIcons}
            onPress={openSuggestions}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}
