import type { Box } from '@/design';

const LOCATIONS = [
  ['topLeft', 'top', 'topRight'],
  ['left', 'center', 'right'],
  ['bottomLeft', 'bottom', 'bottomRight'],
] as const;

/** Names the ninth of the photo that holds the centre of `box`, for users who cannot see the box. */
export function getFindingLocation({ x, y, w, h }: Box): (typeof LOCATIONS)[number][number] {
  const rowIndex = Math.floor((y + h / 2) * 3);
  const columnIndex = Math.floor((x + w / 2) * 3);
  return LOCATIONS[rowIndex]?.[columnIndex] ?? 'center';
}
