import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../../../http/schemas.ts';
import { emailSchema, localeSchema, subscriptionStatusSchema, userRoleSchema } from '../fields.ts';

export const MAX_LISTING_COUNT_PER_CHANGE = 1000;

const listingIdsSchema = z.array(idSchema).max(MAX_LISTING_COUNT_PER_CHANGE);
const searchPageQuerySchema = pageQuerySchema.extend({ search: createTextSchema(0, 254).optional() });
const booleanQuerySchema = z.enum(['true', 'false']).transform((value) => value === 'true');

const userIdentitySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: userRoleSchema,
  scopeAll: z.boolean(),
});

const userProfileSchema = userIdentitySchema.extend({
  listingCount: z
    .int()
    .meta({ description: "The user's chosen listings within the caller's scope. Ignore if scopeAll." }),
  locale: localeSchema,
  deletionRequestedAt: timestampSchema.nullable(),
});

export const currentUserSchema = userProfileSchema
  .extend({
    mustChangePassword: z.boolean(),
    deletionDueAt: timestampSchema.nullable(),
    isLastAdministrator: z.boolean().meta({ description: 'If true, a deletion request should name a successor.' }),
    organization: z.object({ id: idSchema, name: z.string(), subscriptionStatus: subscriptionStatusSchema }),
  })
  .meta({ id: 'CurrentUser' });

const userActionsSchema = z
  .object({
    canChangeAccess: z.boolean().meta({ description: 'Set scopeAll, and set role to manager or reporter.' }),
    canAssignListings: z.boolean().meta({ description: 'Add and remove chosen listings.' }),
    canChangeAdminRole: z.boolean().meta({ description: 'Grant or remove the admin role.' }),
    canChangeActive: z.boolean().meta({ description: 'Deactivate or reactivate.' }),
    canResetPassword: z.boolean(),
  })
  .meta({ id: 'UserActions' });

export const userSchema = userProfileSchema
  .extend({
    active: z.boolean(),
    temporaryPasswordExpiresAt: timestampSchema
      .nullable()
      .meta({ description: 'Null once the user has set a password.' }),
    createdAt: timestampSchema,
    actions: userActionsSchema,
  })
  .meta({ id: 'User' });

export const userWithPasswordSchema = z
  .object({ user: userSchema, temporaryPassword: z.string().meta({ description: 'Returned only once.' }) })
  .meta({ id: 'UserWithPassword' });

export const userListingSchema = z
  .object({ id: idSchema, name: z.string(), isChosen: z.boolean() })
  .meta({ id: 'UserListing' });

export const listingUserSchema = userIdentitySchema
  .extend({
    hasAccess: z.boolean(),
    canChangeAccess: z.boolean().meta({ description: 'The caller can add the user to this listing or remove them.' }),
  })
  .meta({ id: 'ListingUser' });

export const userParamsSchema = z.object({ userId: idSchema });

export const userQuerySchema = searchPageQuerySchema.extend({
  role: userRoleSchema.optional(),
  active: booleanQuerySchema.optional(),
});

export const userListingQuerySchema = searchPageQuerySchema.extend({ isChosen: booleanQuerySchema.optional() });

export const listingUserQuerySchema = searchPageQuerySchema.extend({
  role: userRoleSchema.optional(),
  hasAccess: booleanQuerySchema.optional(),
});

export const currentUserUpdateSchema = z.object({ locale: localeSchema });

export const newUserSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: userRoleSchema,
  scopeAll: z.boolean(),
  listingIds: listingIdsSchema.optional(),
  locale: localeSchema.optional(),
});

/** Listings are added and removed, not replaced, so a client never needs the whole list and edits do not collide. */
export const accessChangeSchema = z.object({
  role: userRoleSchema.optional(),
  scopeAll: z.boolean().optional(),
  addListingIds: listingIdsSchema.optional(),
  removeListingIds: listingIdsSchema.optional(),
});

export const userUpdateSchema = accessChangeSchema.extend({
  displayName: nameSchema.optional(),
  email: emailSchema.optional(),
  locale: localeSchema.optional(),
  active: z.boolean().optional(),
});

export type CurrentUser = z.infer<typeof currentUserSchema>;
export type UserActions = z.infer<typeof userActionsSchema>;
export type User = z.infer<typeof userSchema>;
export type UserWithPassword = z.infer<typeof userWithPasswordSchema>;
export type UserListing = z.infer<typeof userListingSchema>;
export type ListingUser = z.infer<typeof listingUserSchema>;
export type UserQuery = z.infer<typeof userQuerySchema>;
export type UserListingQuery = z.infer<typeof userListingQuerySchema>;
export type ListingUserQuery = z.infer<typeof listingUserQuerySchema>;
export type NewUser = z.infer<typeof newUserSchema>;
export type AccessChange = z.infer<typeof accessChangeSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
