import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist/', import.meta.url));

/** Serves the console's build. It is a single-page app, so each path outside assets/ returns index.html. */
export function createConsoleRouter(): Router {
  return Router()
    .get('/', (_request, response) => response.redirect('/console/'))
    .use('/console/assets', express.static(`${CONSOLE_DIRECTORY}assets`, { immutable: true, maxAge: '1y' }))
    .use('/console/assets', (_request, response) => response.sendStatus(404))
    .get('/console{/*path}', (_request, response) => response.sendFile('index.html', { root: CONSOLE_DIRECTORY }));
}
