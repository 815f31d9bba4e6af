import { useTranslation } from 'react-i18next';

import { Banner, type IconName } from '../../../components';
import type { Tone } from '../../../theme';
import type { PurchaseStatus } from '../hooks/usePurchase';

const PRESENTATIONS: Record<PurchaseStatus, { icon: IconName; tone: Tone }> = {
  completed: { icon: 'checkmark-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'primary' },
  refused: { icon: 'card-outline', tone: 'error' },
  pending: { icon: 'time-outline', tone: 'warning' },
  unavailable: { icon: 'storefront-outline', tone: 'warning' },
  nothingToRestore: { icon: 'search-outline', tone: 'primary' },
  invalid: { icon: 'alert-circle-outline', tone: 'error' },
  unconfirmed: { icon: 'cloud-upload-outline', tone: 'warning' },
  restorable: { icon: 'refresh-outline', tone: 'primary' },
};

export function PurchaseBanner({ status }: { status: PurchaseStatus }) {
  const { t } = useTranslation('plans');
  return (
    <Banner
      isAlert
      {...PRESENTATIONS[status]}
      title={t(`status.${status}.title`)}
      message={t(`status.${status}.message`)}
    />
  );
}
