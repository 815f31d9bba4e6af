export { ProfileFormScreen } from './screens/ProfileFormScreen';
export { ProfilePickerScreen } from './screens/ProfilePickerScreen';
