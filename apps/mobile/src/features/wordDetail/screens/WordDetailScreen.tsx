import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { ErrorState, Sheet } from '../../../components';
import { useRouteParams, type RootStackParamList } from '../../../routes';
import { EntryFooter } from '../components/EntryActions';
import { EntryContent } from '../components/EntryContent';
import { FailureActions, FailureContent } from '../components/FailureContent';
import { LoadingContent, SlowActions } from '../components/LoadingContent';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { useIsSlow } from '../hooks/useIsSlow';
import { useWordDetail, type WordDetailState } from '../hooks/useWordDetail';

type Layout = { isSlow: boolean; isCompact: boolean };

function renderContent(state: WordDetailState, { isSlow, isCompact }: Layout): ReactNode {
  switch (state.status) {
    case 'loading':
      return <LoadingContent {...state} isSlow={isSlow} />;
    case 'failed':
      return <FailureContent {...state} isCompact={isCompact} />;
    case 'ready':
      return <EntryContent {...state} isCompact={isCompact} />;
    case 'deleted':
      return <ErrorState error={new ApiError('not_found')} isCompact />;
  }
}

function renderFooter(state: WordDetailState, { isSlow, isCompact }: Layout): ReactNode {
  switch (state.status) {
    case 'loading':
      return isSlow && state.selection && <SlowActions selection={state.selection} />;
    case 'failed':
      return <FailureActions {...state} onRetry={state.sendRequest} />;
    case 'ready':
      return <EntryFooter {...state} isCompact={isCompact} />;
    case 'deleted':
      return null;
  }
}

function WordDetailSheet({ params }: { params: RootStackParamList['WordDetail'] }) {
  const { t } = useTranslation('wordDetail');
  const state = useWordDetail(params);
  const layout = { isSlow: useIsSlow(state.status === 'loading'), isCompact: useIsCompactWindow() };
  return (
    <Sheet label={t('title')} height="tall" footer={renderFooter(state, layout)}>
      {renderContent(state, layout)}
    </Sheet>
  );
}

export function WordDetailScreen() {
  const params = useRouteParams<'WordDetail'>();
  // The editor returns to this route with another selection, which starts from a new state.
  return <WordDetailSheet key={JSON.stringify(params)} params={params} />;
}
