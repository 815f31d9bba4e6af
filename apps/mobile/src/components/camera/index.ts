export { PhotoCapture } from './PhotoCapture';
export { PhotoScreen } from './PhotoScreen';
export { useTemporaryPhoto } from './useTemporaryPhoto';
