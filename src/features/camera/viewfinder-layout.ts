export interface Size {
  width: number;
  height: number;
}

interface ViewfinderInput {
  availableSize: Size;
  /** True on a tablet that is held sideways. Phones are locked to portrait. */
  isWindowLandscape: boolean;
  isOverlayRotated: boolean;
}

interface ViewfinderLayout {
  frameSize: Size;
  /** The size before rotation. */
  overlaySize: Size;
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/**
 * Returns the largest frame with exactly the sensor's 4:3 ratio. iOS crops the photo to the frame and
 * Android does not, so any other ratio would give the preview, the overlay and the photo different crops.
 */
export function getViewfinderLayout(input: ViewfinderInput): ViewfinderLayout {
  const { availableSize, isWindowLandscape, isOverlayRotated } = input;
  const ratio = isWindowLandscape ? { width: 4, height: 3 } : { width: 3, height: 4 };
  const scale = Math.floor(Math.min(availableSize.width / ratio.width, availableSize.height / ratio.height));
  const frameSize = { width: ratio.width * scale, height: ratio.height * scale };
  const transposedSize = { width: frameSize.height, height: frameSize.width };
  return { frameSize, overlaySize: isOverlayRotated ? transposedSize : frameSize };
}
