export { useConversationDownloads } from './hooks/useConversationDownloads';
export { TutorScreen } from './screens/TutorScreen';
