export { PhotoCapture } from './PhotoCapture';
export { PhotoScreen } from './PhotoScreen';
