import { queryOptions } from '@tanstack/react-query';
import { api } from './client.ts';
import { readBody } from './http.ts';

export const currentUserQueryOptions = queryOptions({
  queryKey: ['getCurrentUser'],
  queryFn: () => readBody(api.GET('/me')),
});

export const organizationQueryOptions = queryOptions({
  queryKey: ['getOrganization'],
  queryFn: () => readBody(api.GET('/organization')),
});
