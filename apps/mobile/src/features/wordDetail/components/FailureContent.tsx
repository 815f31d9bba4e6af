import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/ApiError';
import { Banner, Button, StateView, useErrorMessage } from '../../../components';
import type { WordSelection } from '../../../routes';
import { useDeferAction } from '../hooks/useDeferAction';
import { SelectionContextCard } from './ContextCard';
import { Headword } from './Headword';

type Props = { selection: WordSelection; error: Error };

export function FailureContent({ selection, error, isCompact }: Props & { isCompact: boolean }) {
  const { t } = useTranslation('wordDetail');
  const { illustration, icon, tone, ...standardText } = useErrorMessage(error);
  const { title, message } = hasErrorCode(error, 'offline')
    ? { title: t('offline.title'), message: t('offline.message') }
    : standardText;
  return (
    <>
      <Headword
        text={selection.term}
        language={selection.lang}
        canSpeak={!hasErrorCode(error, 'word_unsuitable')}
      />
      <SelectionContextCard selection={selection} />
      {isCompact ? (
        <Banner isAlert icon={icon} tone={tone} title={title} message={message} />
      ) : (
        <StateView isAlert isCompact illustration={illustration} title={title} message={message} />
      )}
    </>
  );
}

export function FailureActions({ selection, error, onRetry }: Props & { onRetry: () => void }) {
  const { t } = useTranslation(['wordDetail', 'common']);
  const navigation = useNavigation();
  const { action, nextStep } = useErrorMessage(error, onRetry);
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
  const isOutOfLookups = hasErrorCode(error, 'quota_exceeded') && nextStep === 'plans';
  if (isOutOfLookups || hasErrorCode(error, 'offline', 'throttled')) {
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
