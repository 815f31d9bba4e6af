export { SceneMenu } from './SceneMenu';
export { SceneThumbnail } from './SceneThumbnail';
