import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorSnackbar, showSnackbar, type Action } from '../../../components';
import type { WordSelection } from '../../../routes';
import { useProfileScope } from '../../../stores/activeProfile';
import { addDeferredLookup } from '../../../stores/lookups';

/** "Look up later": keeps `selection` on Lookup and closes the sheet. */
export function useDeferAction(selection: WordSelection): Action {
  const { t } = useTranslation('lookup');
  const navigation = useNavigation();
  const scope = useProfileScope();

  async function deferLookup(): Promise<void> {
    await addDeferredLookup(scope, selection);
    if (navigation.isFocused()) navigation.goBack();
    showSnackbar({ message: t('deferred.added', { term: selection.term }) });
  }

  return { label: t('deferred.add'), onPress: () => void deferLookup().catch(showErrorSnackbar) };
}
