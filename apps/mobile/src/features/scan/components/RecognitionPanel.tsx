import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Illustration, Spinner } from '../../../components';
import { Panel } from './Panel';

type Props = {
  status: 'recognizing' | 'noText' | 'failed';
  onRetry: () => void;
  onNewPhoto: () => void;
};

const ILLUSTRATION_SIZE = 56;

/** The panel while the page has no words to tap. */
export function RecognitionPanel({ status, onRetry, onNewPhoto }: Props) {
  const { t } = useTranslation(['scan', 'common']);
  const trailing = {
    recognizing: <Spinner />,
    noText: <Illustration name="lightBulb" size={ILLUSTRATION_SIZE} />,
    failed: <Illustration name="notFound" size={ILLUSTRATION_SIZE} />,
  }[status];

  return (
    <Panel title={t(`${status}.title`)} subtitle={t(`${status}.message`)} trailing={trailing}>
      <ButtonRow>
        <Button
          label={t('newPhoto')}
          icon="camera"
          variant={status === 'noText' ? 'primary' : 'tonal'}
          onPress={onNewPhoto}
        />
        {status === 'failed' && <Button label={t('common:actions.retry')} onPress={onRetry} />}
      </ButtonRow>
    </Panel>
  );
}
