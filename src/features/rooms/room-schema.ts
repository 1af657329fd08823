import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createNameSchema } from '@/features/listings/name-schema';
import type { Schemas } from '@/lib/api';

const ROOM_TYPES = [
  'bedroom',
  'bathroom',
  'kitchen',
  'living',
  'outdoor',
  'other',
] as const satisfies Schemas['RoomType'][];
const roomTypeSchema = z.enum(ROOM_TYPES);

export function createRoomSchema(t: TFunction): z.ZodObject<{ name: z.ZodString; type: typeof roomTypeSchema }> {
  return z.object({ name: createNameSchema(t), type: roomTypeSchema });
}

export function getRoomTypeOptions(t: TFunction): { value: Schemas['RoomType']; label: string }[] {
  return ROOM_TYPES.map((value) => ({ value, label: t(`rooms.types.${value}`) }));
}
