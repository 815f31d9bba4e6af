import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { ErrorState, Sheet } from '../../../components';
import { useRouteParams, type RootStackParamList } from '../../../routes';
import { EntryActions } from '../components/EntryActions';
import { EntryContent } from '../components/EntryContent';
import { FailureActions, FailureContent } from '../components/FailureContent';
import { LoadingContent, SlowActions } from '../components/LoadingContent';
import { useIsSlow } from '../hooks/useIsSlow';
import { useWordDetail, type WordDetailState } from '../hooks/useWordDetail';

function renderContent(state: WordDetailState, isSlow: boolean): ReactNode {
  switch (state.status) {
    case 'loading':
      return <LoadingContent {...state} isSlow={isSlow} />;
    case 'failed':
      return <FailureContent {...state} />;
    case 'ready':
      return <EntryContent {...state} />;
    case 'deleted':
      return <ErrorState error={new ApiError('not_found')} isCompact />;
  }
}

function renderFooter(state: WordDetailState, isSlow: boolean): ReactNode {
  switch (state.status) {
    case 'loading':
      return isSlow && state.selection && <SlowActions selection={state.selection} />;
    case 'failed':
      return <FailureActions {...state} onRetry={state.sendRequest} />;
    case 'ready':
      return <EntryActions {...state} />;
    case 'deleted':
      return null;
  }
}

function WordDetailSheet({ params }: { params: RootStackParamList['WordDetail'] }) {
  const { t } = useTranslation('wordDetail');
  const state = useWordDetail(params);
  const isSlow = useIsSlow(state.status === 'loading');
  return (
    <Sheet label={t('title')} height="tall" footer={renderFooter(state, isSlow)}>
      {renderContent(state, isSlow)}
    </Sheet>
  );
}

export function WordDetailScreen() {
  const params = useRouteParams<'WordDetail'>();
  // The editor returns to this route with another selection, which starts from a new state.
  return <WordDetailSheet key={JSON.stringify(params)} params={params} />;
}
