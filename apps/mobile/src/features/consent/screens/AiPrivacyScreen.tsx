import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { Banner, Button, ErrorBanner, Sheet } from '../../../components';
import { runWithParentPin } from '../../../stores/parentPin';
import { AiDisclosure } from '../components/AiDisclosure';
import { useConsentChange } from '../useConsentChange';

/** The consent sheet as Settings opens it: it shows the current choice and reverses it. */
export function AiPrivacyScreen() {
  const { t } = useTranslation(['consent', 'common']);
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const { mutate, isPending, error } = useConsentChange();
  const status = account?.hasAiConsent ? 'granted' : 'missing';

  return (
    <Sheet label={t('title')}>
      <AiDisclosure />
      {account && (
        <Banner
          isAlert
          tone={account.hasAiConsent ? 'success' : 'neutral'}
          icon={account.hasAiConsent ? 'checkmark-circle-outline' : 'pause-circle-outline'}
          title={t(`status.${status}.title`)}
          message={t(`status.${status}.message`)}
        />
      )}
      <ErrorBanner error={error} />
      {account && (
        <Button
          label={t(account.hasAiConsent ? 'withdraw' : 'allow')}
          variant={account.hasAiConsent ? 'dangerTonal' : 'primary'}
          isLoading={isPending}
          onPress={() =>
            runWithParentPin('aiConsent', () =>
              mutate(account.hasAiConsent ? null : account.aiProviderName),
            )
          }
        />
      )}
      <Button label={t('common:actions.done')} variant="text" onPress={() => navigation.goBack()} />
    </Sheet>
  );
}
