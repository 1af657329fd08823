import { z } from 'zod';
import { COPY_TARGET_STATUSES, INSPECTION_STATUSES, ROOM_TYPES } from '../../db/schema/index.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  personSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { photoUploadSchema, storedPhotoSchema } from '../media/schemas.ts';
import {
  MAX_IGNORE_REGIONS_PER_SHOT,
  MAX_NAMES_PER_COPY,
  MAX_ROOMS_PER_LISTING,
  MAX_SHOTS_PER_ROOM,
} from './limits.ts';
import { isTimezoneName } from './timezones.ts';

/** A box drawn to the edge of a photo can end just past 1 through floating-point rounding. */
const MAX_COORDINATE = 1 + 1e-6;

// Responses

const boxSchema = z
  .object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() })
  .meta({ id: 'Box', description: 'A rectangle in 0-1 coordinates of a photo.' });

export const snapshotShotSchema = storedPhotoSchema
  .extend({ id: idSchema, caption: z.string(), ignoreRegions: z.array(boxSchema) })
  .meta({ id: 'SnapshotShot' });

const roomTypeSchema = z.enum(ROOM_TYPES).meta({ id: 'RoomType' });

export const snapshotRoomSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: roomTypeSchema,
    shots: z.array(snapshotShotSchema).meta({ maxItems: MAX_SHOTS_PER_ROOM }),
  })
  .meta({ id: 'SnapshotRoom' });

const turnoverStatusSchema = z.enum(['retake', 'needs_review', 'in_progress', 'ready']).meta({ id: 'TurnoverStatus' });
export type TurnoverStatus = z.infer<typeof turnoverStatusSchema>;

const lastInspectionSchema = z.object({
  id: idSchema,
  status: z.enum(INSPECTION_STATUSES),
  startedAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
});

export const listingSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    timezone: z.string(),
    coverPhoto: storedPhotoSchema.nullable(),
    roomCount: z.int(),
    isReferenceSetComplete: z.boolean(),
    lastInspection: lastInspectionSchema.nullable(),
    turnoverStatus: turnoverStatusSchema.nullable(),
    flaggedRoomCount: z.int().meta({ description: "Flagged rooms that await a Manager's decision." }),
  })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingCountsSchema = z
  .object({ all: z.int(), retake: z.int(), needs_review: z.int(), in_progress: z.int(), ready: z.int() })
  .meta({ id: 'ListingCounts' });
export type ListingCounts = z.infer<typeof listingCountsSchema>;

const listingInspectionSchema = lastInspectionSchema
  .extend({ reporter: personSchema, canOpen: z.boolean() })
  .meta({ id: 'ListingInspection' });
export type ListingInspection = z.infer<typeof listingInspectionSchema>;

const additionalReferenceSchema = storedPhotoSchema
  .extend({ id: idSchema, referenceShotId: idSchema, createdAt: timestampSchema })
  .meta({ id: 'AdditionalReference' });
export type AdditionalReference = z.infer<typeof additionalReferenceSchema>;

export const listingSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    addressNote: z.string().nullable(),
    timezone: z.string(),
    snapshot: z.object({ id: idSchema, rooms: z.array(snapshotRoomSchema) }),
    isReferenceSetComplete: z.boolean(),
    additionalReferences: z.array(additionalReferenceSchema),
    recentInspections: z.array(listingInspectionSchema).meta({ description: 'The newest five that were submitted.' }),
    runningInspections: z.array(listingInspectionSchema).meta({ description: 'Those in progress, newest first.' }),
    actions: z.object({ canStartInspection: z.boolean(), canEdit: z.boolean(), canCopy: z.boolean() }),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

export const timezoneSchema = z
  .object({
    id: z.string().meta({ example: 'Europe/Madrid' }),
    name: z.string().meta({ example: 'Central European Time' }),
    country: z.string(),
    cities: z.array(z.string()),
    standardOffsetMinutes: z.int(),
  })
  .meta({ id: 'Timezone' });
export type Timezone = z.infer<typeof timezoneSchema>;

export const copyJobSchema = z
  .object({
    id: idSchema,
    isFinished: z.boolean(),
    createdCount: z.int(),
    targets: z.array(
      z.object({ name: z.string(), status: z.enum(COPY_TARGET_STATUSES), createdListingId: idSchema.nullable() }),
    ),
  })
  .meta({ id: 'CopyJob' });
export type CopyJob = z.infer<typeof copyJobSchema>;

// Requests

export const listingParamsSchema = z.object({ listingId: idSchema });
export type ListingParams = z.infer<typeof listingParamsSchema>;

export const roomParamsSchema = listingParamsSchema.extend({ roomId: idSchema });
export type RoomParams = z.infer<typeof roomParamsSchema>;

export const shotParamsSchema = roomParamsSchema.extend({ shotId: idSchema });
export type ShotParams = z.infer<typeof shotParamsSchema>;

export const listingSearchSchema = z.object({ search: createTextSchema(0, 200).optional() });
export type ListingSearch = z.infer<typeof listingSearchSchema>;

export const listingQuerySchema = pageQuerySchema.extend({
  ...listingSearchSchema.shape,
  turnoverStatus: turnoverStatusSchema.optional(),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;

export const listingInputSchema = z.object({
  name: nameSchema,
  addressNote: createTextSchema(0, 300).nullish(),
  timezone: z.string().max(64).refine(isTimezoneName, 'Invalid timezone: expected an IANA name such as Europe/Madrid'),
});
export type ListingInput = z.infer<typeof listingInputSchema>;

export const listingNamesSchema = z.object({ names: z.array(nameSchema).min(1).max(MAX_NAMES_PER_COPY) });

export const copyInputSchema = listingNamesSchema.refine(
  ({ names }) => new Set(names.map((name) => name.toLowerCase())).size === names.length,
  { path: ['names'], message: 'Invalid names: one is repeated' },
);
export type CopyInput = z.infer<typeof copyInputSchema>;

export const roomInputSchema = z.object({ name: nameSchema, type: roomTypeSchema });
export type RoomInput = z.infer<typeof roomInputSchema>;

export const roomOrderSchema = z.object({ roomIds: z.array(idSchema).max(MAX_ROOMS_PER_LISTING) });
export type RoomOrder = z.infer<typeof roomOrderSchema>;

const captionSchema = createTextSchema(1, 80);

export const shotUploadSchema = z.object({
  caption: captionSchema,
  capturedAt: timestampInputSchema,
  deviceTime: timestampInputSchema,
  replacesShotId: idSchema.optional(),
  photo: photoUploadSchema,
});
export type ShotUpload = z.infer<typeof shotUploadSchema>;

const ignoreRegionSchema = z
  .object({ x: z.number().min(0), y: z.number().min(0), w: z.number().positive(), h: z.number().positive() })
  .refine(({ x, y, w, h }) => Math.max(x + w, y + h) <= MAX_COORDINATE, 'Invalid region: x + w or y + h exceeds 1');

export const shotUpdateSchema = z
  .object({ caption: captionSchema, ignoreRegions: z.array(ignoreRegionSchema).max(MAX_IGNORE_REGIONS_PER_SHOT) })
  .partial();
export type ShotUpdate = z.infer<typeof shotUpdateSchema>;
