import { useTranslation } from 'react-i18next';

import { useRemainingQuota } from '../../api/account';
import type { Quota } from '../../api/types';
import { Text, type TextProps } from '../content/Text';

type Props = Omit<TextProps, 'children'> & { quota: Quota; isAlwaysVisible?: boolean };

const LOW_QUOTA_COUNT = 5;

/** "3 lookups left today". Hidden while more than five are left, unless `isAlwaysVisible`. */
export function RemainingQuota({ quota, isAlwaysVisible, ...props }: Props) {
  const { t } = useTranslation();
  const count = useRemainingQuota(quota);
  if (count === undefined || (count > LOW_QUOTA_COUNT && !isAlwaysVisible)) return null;
  return (
    <Text variant="secondary" color="textSecondary" {...props}>
      {t(`quotaRemaining.${quota}`, { count })}
    </Text>
  );
}
