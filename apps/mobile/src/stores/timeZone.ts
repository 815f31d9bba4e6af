import { useMutation } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { updateAccount, useAccount } from '../api/account';

/** Keep the account's time zone equal to the phone's, so that quotas reset at local midnight. */
export function useTimeZoneSync(): void {
  const [{ timeZone }] = useCalendars();
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate } = useMutation({ mutationFn: updateAccount });
  const isOutdated = account !== undefined && account.timeZone !== timeZone;

  // `dataUpdatedAt` repeats a failed update after the next successful fetch.
  useEffect(() => {
    if (timeZone && isOutdated) mutate({ timeZone });
  }, [timeZone, isOutdated, dataUpdatedAt, mutate]);
}
