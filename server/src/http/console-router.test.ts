import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createConsoleRouter } from './console-router.ts';

const client = supertest(express().use(createConsoleRouter()));

it('serves index.html at the path of a page, to be revalidated on every load', async () => {
  const response = await client.get('/console/people');

  expect(response.text).toContain('<title>Roomtrue console</title>');
  expect(response.headers['cache-control']).toBe('public, max-age=0');
});

it('returns 404 instead of index.html for an asset of an earlier release', async () => {
  const response = await client.get('/console/assets/users-page-removed.js');

  expect(response.status).toBe(404);
});
