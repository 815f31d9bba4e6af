import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { ErrorBanner, showErrorSnackbar } from '../../../components';
import { useProfileScope } from '../../../stores/activeProfile';
import { addDeferredLookup } from '../../../stores/lookups';
import type { LookupForm } from '../hooks/useLookupForm';

const OFFLINE_ERROR = new ApiError('offline');

export function OfflineBanner({ form: { selection, clearTerm } }: { form: LookupForm }) {
  const { t } = useTranslation('lookup');
  const scope = useProfileScope();
  return (
    <ErrorBanner
      error={OFFLINE_ERROR}
      message={t('offlineMessage')}
      extraAction={
        selection && {
          label: t('deferred.addTerm', { term: selection.term }),
          onPress: () =>
            void addDeferredLookup(scope, selection).then(clearTerm, showErrorSnackbar),
        }
      }
    />
  );
}
