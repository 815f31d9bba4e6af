import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { Button, ErrorBanner, Sheet } from '../../../components';
import { useRouteParams } from '../../../routes';
import { runWithParentPin } from '../../../stores/parentPin';
import { useConfirmPrompt } from '../../../stores/prompts';
import { AiDisclosure } from '../components/AiDisclosure';
import { useConsentChange } from '../useConsentChange';

export function AiConsentScreen() {
  const { t } = useTranslation('consent');
  const navigation = useNavigation();
  const { promptId, isPinVerified } = useRouteParams<'AiConsent'>();
  const confirmPrompt = useConfirmPrompt(promptId);
  const providerName = useAccount().data?.aiProviderName;
  const { mutate, isPending, error } = useConsentChange();
  const grantConsent = () => providerName && mutate(providerName, { onSuccess: confirmPrompt });

  return (
    <Sheet label={t('title')}>
      <AiDisclosure />
      {/* Not a pinned footer, which on a small phone would cover part of what is consented to. */}
      <ErrorBanner error={error} />
      <Button
        label={t('allow')}
        isDisabled={!providerName}
        isLoading={isPending}
        onPress={() =>
          isPinVerified ? grantConsent() : runWithParentPin('aiConsent', grantConsent)
        }
      />
      <Button label={t('decline')} variant="text" onPress={() => navigation.goBack()} />
    </Sheet>
  );
}
