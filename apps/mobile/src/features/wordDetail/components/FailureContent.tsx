import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/ApiError';
import { Button, StateView, useErrorMessage } from '../../../components';
import type { WordSelection } from '../../../routes';
import { useDeferAction } from '../hooks/useDeferAction';
import { SelectionContextCard } from './ContextCard';
import { Headword } from './Headword';

type Props = { selection: WordSelection; error: Error };

export function FailureContent({ selection, error }: Props) {
  const { t } = useTranslation('wordDetail');
  const { illustration, title, message } = useErrorMessage(error);
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <>
      <Headword
        text={selection.term}
        language={selection.lang}
        canSpeak={!hasErrorCode(error, 'word_unsuitable')}
      />
      <SelectionContextCard selection={selection} />
      <StateView
        isAlert
        isCompact
        illustration={illustration}
        title={isOffline ? t('offline.title') : title}
        message={isOffline ? t('offline.message') : message}
      />
    </>
  );
}

export function FailureActions({ selection, error, onRetry }: Props & { onRetry: () => void }) {
  const { t } = useTranslation(['wordDetail', 'common']);
  const navigation = useNavigation();
  const { action } = useErrorMessage(error, onRetry);
  const deferAction = useDeferAction(selection);

  if (hasErrorCode(error, 'word_not_found', 'invalid_input')) {
    // A typed word is still in Lookup's field, under this sheet.
    const editTerm = () =>
      selection.context ? navigation.navigate('TermEditor', { selection }) : navigation.goBack();
    return <Button label={t('editor.fixSpelling')} icon="create-outline" onPress={editTerm} />;
  }
  if (!action) {
    return <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />;
  }
  if (hasErrorCode(error, 'offline', 'quota_exceeded', 'throttled')) {
    return (
      <>
        <Button {...deferAction} icon="time-outline" />
        <Button {...action} variant="tonal" />
      </>
    );
  }
  return (
    <>
      <Button {...action} />
      <Button {...deferAction} icon="time-outline" variant="tonal" />
    </>
  );
}
