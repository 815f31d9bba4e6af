export { formatHeadword, formatIpa, getHiddenGender, getShortMeaning } from '../../text/wordText';
export { useDeleteWord } from './useDeleteWord';
export { estimateWordWidth, useHeadwordVariant } from './useHeadwordVariant';
export { useWordImageSource, WordImage, WordThumbnail } from './WordImage';
