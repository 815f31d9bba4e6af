export { LookupScreen } from './screens/LookupScreen';
