import type { StyleProp, ViewStyle } from 'react-native';

import { ApiError } from '../../api/ApiError';
import { useActiveProfile } from '../../stores/activeProfile';
import { ErrorBanner } from '../feedback/ErrorBanner';

const READ_ONLY_ERROR = new ApiError('profile_read_only');

/** Says why the active profile is locked. Renders nothing for a writable profile. */
export function ReadOnlyBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { isReadOnly } = useActiveProfile();
  return isReadOnly ? <ErrorBanner error={READ_ONLY_ERROR} style={style} /> : null;
}
