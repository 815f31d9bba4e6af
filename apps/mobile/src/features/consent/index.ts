export { AiConsentScreen } from './screens/AiConsentScreen';
export { AiPrivacyScreen } from './screens/AiPrivacyScreen';
