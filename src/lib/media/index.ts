export { MediaImage } from './media-image';
export { useMediaSource, type MediaSize } from './use-media-source';
