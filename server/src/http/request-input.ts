import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { HttpError, ValidationError } from './errors.ts';
import type { Route, RouteInput } from './route.ts';

const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
const MAX_FIELD_BYTES = 16 * 1024;
const MAX_FIELD_COUNT = 16;
const MAX_REPORTED_ISSUE_COUNT = 20;

const emptySchema = z.object({});
const readJsonBody = promisify(express.json({ limit: '2mb' }));
const readMultipartParts = promisify(
  multer({
    limits: { files: 1, fileSize: MAX_PHOTO_BYTES, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES },
  }).single('photo'),
);

function createPhotoTooLargeError(): HttpError {
  return new HttpError(413, 'photo_too_large', `photo exceeds the limit of ${MAX_PHOTO_BYTES} bytes`);
}

async function readMultipartBody(request: Request, response: Response): Promise<void> {
  if (Number(request.get('Content-Length')) > MAX_PHOTO_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES) {
    throw createPhotoTooLargeError();
  }
  try {
    await readMultipartParts(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw createPhotoTooLargeError();
    throw new ValidationError([{ path: 'body', message: `Invalid multipart body: ${String(error)}` }]);
  }
  request.body = Object.assign({}, request.body, { photo: request.file?.buffer });
}

async function parseInput<Output>(location: string, schema: z.ZodType<Output>, value: unknown): Promise<Output> {
  const result = await schema.safeParseAsync(value);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new ValidationError(issues.map(({ path, message }) => ({ path: [location, ...path].join('.'), message })));
}

export async function readRouteInput(route: Route, request: Request, response: Response): Promise<RouteInput> {
  const readBody = route.isMultipart ? readMultipartBody : readJsonBody;
  if (route.body) await readBody(request, response);

  return {
    params: await parseInput('params', route.params ?? emptySchema, request.params),
    query: await parseInput('query', route.query ?? emptySchema, request.query),
    body: await parseInput('body', route.body ?? emptySchema, request.body ?? {}),
    request,
    response,
  };
}
