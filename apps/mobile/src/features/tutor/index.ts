export { useConversationSync } from './hooks/useConversationSync';
export { TutorScreen } from './screens/TutorScreen';
