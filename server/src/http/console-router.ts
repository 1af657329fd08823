import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist/', import.meta.url));

/** Serves the console's build. It is a single-page app, so each of its paths returns index.html. */
export function createConsoleRouter(): Router {
  return Router()
    .get('/', (_request, response) => response.redirect('/console/'))
    .use('/console/assets', express.static(`${CONSOLE_DIRECTORY}assets`, { immutable: true, maxAge: '1y' }))
    .get('/console{/*path}', (_request, response) => response.sendFile('index.html', { root: CONSOLE_DIRECTORY }));
}
