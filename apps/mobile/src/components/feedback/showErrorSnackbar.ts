import { i18n } from '../../i18n';
import { showSnackbar } from '../overlays/snackbar';
import { describeError } from './describeError';

/** Report a failed one-off action: `saveWord(word).catch(showErrorSnackbar)`. */
export function showErrorSnackbar(error: unknown): void {
  showSnackbar({ message: describeError(error, i18n.t).title });
}
