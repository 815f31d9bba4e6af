export function SceneCaptureScreen(): null {
  return null;
}
export function SceneScreen(): null {
  return null;
}
export function SceneList(): null {
  return null;
}
