import { once } from 'node:events';
import { Agent, createServer, get } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { closeServer } from './close-server.ts';

it('answers the request in progress, then closes its keep-alive connection', async () => {
  const server = createServer({ keepAliveTimeout: 3_600_000 }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const request = get({ host: '127.0.0.1', port: server.address().port, agent: new Agent({ keepAlive: true }) });
  const [, serverResponse] = await once(server, 'request');

  const closing = closeServer(server);
  serverResponse.end('stored');

  const [response] = await once(request, 'response');
  expect(await text(response)).toBe('stored');
  await expect(closing).resolves.toBeUndefined();
});
