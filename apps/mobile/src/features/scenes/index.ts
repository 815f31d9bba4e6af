export { SceneList } from './components/SceneList';
export { usePhotoReconciliation } from './hooks/usePhotoReconciliation';
export { SceneCaptureScreen } from './screens/SceneCaptureScreen';
export { SceneScreen } from './screens/SceneScreen';
