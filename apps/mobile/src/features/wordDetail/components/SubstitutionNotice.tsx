import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../../components';
import { useDeferAction } from '../hooks/useDeferAction';
import type { Substitution } from '../hooks/useWordDetail';

type Props = { substitution: Substitution; hasOwnContext: boolean };

/** Says that the entry below was written for another sentence, so it never passes as this one's. */
export function SubstitutionNotice({ substitution, hasOwnContext }: Props) {
  const { source, selection, error, sendRequest } = substitution;
  const { t } = useTranslation('wordDetail');
  const deferAction = useDeferAction(selection);

  if (source === 'offlineCache') {
    return (
      <ErrorBanner
        error={error}
        message={t(hasOwnContext ? 'offlineFallback.otherSentence' : 'offlineFallback.noSentence')}
        onRetry={sendRequest}
        extraAction={deferAction}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={error} extraAction={deferAction} />
      {selection.context ? (
        <Banner
          tone="primary"
          icon="bookmark-outline"
          title={t(hasOwnContext ? 'savedNotice.otherSentence' : 'savedNotice.noSentence')}
          message={t('savedNotice.message')}
        />
      ) : (
        <Banner
          tone="primary"
          icon="bookmark-outline"
          title={t('savedNotice.typed')}
          actions={[
            { label: t('savedNotice.lookUp', { term: selection.term }), onPress: sendRequest },
          ]}
        />
      )}
    </>
  );
}
