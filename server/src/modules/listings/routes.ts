import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { copyListing, getCopyJob } from './copy-listing.ts';
import { getListing } from './get-listing.ts';
import { countListings, listListings } from './list-listings.ts';
import { findTakenListingNames } from './listing-names.ts';
import { roomRoutes } from './room-routes.ts';
import { createListing, updateListing } from './save-listing.ts';
import {
  copyInputSchema,
  copyJobSchema,
  listingCountsSchema,
  listingInputSchema,
  listingNamesSchema,
  listingParamsSchema,
  listingQuerySchema,
  listingSchema,
  listingSearchSchema,
  listingSummarySchema,
  timezoneSchema,
} from './schemas.ts';
import { listTimezones } from './timezones.ts';

export const listingRoutes: Route[] = [
  defineRoute({
    operationId: 'listListings',
    tag: 'listings',
    summary: 'List the listings in scope, in natural name order',
    method: 'get',
    path: '/listings',
    minimumRole: 'reporter',
    query: listingQuerySchema,
    response: createPageSchema(listingSummarySchema),
    handler: (context, { query }) => listListings(context, query),
  }),
  defineRoute({
    operationId: 'countListings',
    tag: 'listings',
    summary: 'Count the listings in scope by turnover status',
    method: 'get',
    path: '/listing-counts',
    minimumRole: 'reporter',
    query: listingSearchSchema,
    response: listingCountsSchema,
    handler: (context, { query }) => countListings(context, query),
  }),
  defineRoute({
    operationId: 'getListing',
    tag: 'listings',
    summary: 'Get a listing with its current references and recent inspections',
    method: 'get',
    path: '/listings/{listingId}',
    minimumRole: 'reporter',
    params: listingParamsSchema,
    response: listingSchema,
    handler: (context, { params }) => getListing(context, params.listingId),
  }),
  defineRoute({
    operationId: 'createListing',
    tag: 'listings',
    summary: 'Create a listing without rooms',
    method: 'post',
    path: '/listings',
    minimumRole: 'manager',
    body: listingInputSchema,
    response: listingSchema,
    handler: (context, { body }) => createListing(context, body),
  }),
  defineRoute({
    operationId: 'updateListing',
    tag: 'listings',
    summary: "Replace a listing's name, address note and timezone",
    method: 'put',
    path: '/listings/{listingId}',
    minimumRole: 'manager',
    params: listingParamsSchema,
    body: listingInputSchema,
    response: listingSchema,
    handler: (context, { params, body }) => updateListing(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'findTakenListingNames',
    tag: 'listings',
    summary: 'Find which of the given names a listing of the organization already has',
    method: 'post',
    path: '/listing-name-checks',
    minimumRole: 'manager',
    body: listingNamesSchema,
    response: z.object({ takenNames: z.array(z.string()) }),
    handler: async (context, { body }) => ({ takenNames: await findTakenListingNames(context, body.names) }),
  }),
  defineRoute({
    operationId: 'copyListing',
    tag: 'listings',
    summary: "Start a job that copies a listing's rooms and reference shots to each of the names",
    method: 'post',
    path: '/listings/{listingId}/copies',
    minimumRole: 'manager',
    params: listingParamsSchema,
    body: copyInputSchema,
    response: copyJobSchema,
    handler: (context, { params, body }) => copyListing(context, { ...params, ...body }),
  }),
  defineRoute({
    operationId: 'getCopyJob',
    tag: 'listings',
    summary: 'Get the progress of a copy job',
    method: 'get',
    path: '/copy-jobs/{copyJobId}',
    minimumRole: 'manager',
    params: z.object({ copyJobId: idSchema }),
    response: copyJobSchema,
    handler: (context, { params }) => getCopyJob(context, params.copyJobId),
  }),
  defineRoute({
    operationId: 'listTimezones',
    tag: 'listings',
    summary: 'List the timezones that a listing can have, from west to east',
    method: 'get',
    path: '/timezones',
    minimumRole: 'manager',
    response: z.object({ items: z.array(timezoneSchema) }),
    handler: async () => ({ items: listTimezones() }),
  }),
  ...roomRoutes,
];
