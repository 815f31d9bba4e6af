export { formatHeadword, getShortMeaning } from '../../text/wordText';
export { useDeleteWord } from './useDeleteWord';
export { SOURCE_ICONS, useWordImageSource, WordImage, WordThumbnail } from './WordImage';
