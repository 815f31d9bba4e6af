import { API_URL } from '../../api/config';
import { getInterfaceLanguage } from '../../i18n';
import { usePorts } from '../../ports';
import { runWithParentPin } from '../../stores/parentPin';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';

/** Return a function that opens a page of the server in the interface language. */
export function useOpenHostedPage(): (page: 'privacy' | 'terms') => void {
  const { system } = usePorts();
  return (page) => {
    const url = `${API_URL}/${page}?lang=${getInterfaceLanguage()}`;
    runWithParentPin('outsideLink', () => system.openWebPage(url)).catch(showErrorSnackbar);
  };
}
