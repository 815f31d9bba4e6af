import { useTranslation } from 'react-i18next';

import type { WordEntry } from '../../../api/types';
import { HighlightedText, Text } from '../../../components';
import { SpokenRow } from './SpokenRow';

type Props = { entry: WordEntry; isTranslated: boolean };

export function ExampleList({ entry, isTranslated }: Props) {
  const { t } = useTranslation('wordDetail');
  return (
    <>
      <Text role="heading" variant="section">
        {t('examples')}
      </Text>
      {entry.examples.map(({ text, wordForm, translation }, index) => (
        <SpokenRow key={index} text={text} language={entry.lang}>
          <HighlightedText text={text} highlight={wordForm} language={entry.lang} />
          {isTranslated && translation && (
            <Text variant="secondary" color="textSecondary" language={entry.explainLang}>
              {translation}
            </Text>
          )}
        </SpokenRow>
      ))}
    </>
  );
}
