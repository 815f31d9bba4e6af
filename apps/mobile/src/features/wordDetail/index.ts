export { useWordImageDownloads } from './hooks/useWordImageDownloads';
export { TermEditorScreen } from './screens/TermEditorScreen';
export { WordDetailScreen } from './screens/WordDetailScreen';
