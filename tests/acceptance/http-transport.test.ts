import { createApiClient } from '@/lib/api/api-client';
import { startLocalServer } from '@tests/support/acceptance/local-server';
import { createUserClient } from '@tests/support/acceptance/phone';
import { runServerCommand } from '@tests/support/acceptance/server';

it('reports a server that never responds as a timeout', async () => {
  const client = createApiClient(await startLocalServer(() => undefined));

  await expect(client.getCurrentUser({}, { timeoutMs: 50 })).rejects.toMatchObject({ kind: 'timeout' });
});

it('reports a dropped connection as a network failure', async () => {
  const client = createApiClient(await startLocalServer((request) => request.socket.destroy()));

  await expect(client.getCurrentUser({})).rejects.toMatchObject({ kind: 'network' });
});

it('reports a request whose signal fires as aborted', async () => {
  const controller = new AbortController();
  const client = createApiClient(await startLocalServer(() => controller.abort()));

  await expect(client.getCurrentUser({}, { signal: controller.signal })).rejects.toMatchObject({ kind: 'aborted' });
});

it.each([200, 401, 502])("reports status %i without the API's header as foreign_response", async (status) => {
  const client = createApiClient(await startLocalServer((_request, response) => response.writeHead(status).end('{}')));

  await expect(client.getCurrentUser({})).rejects.toMatchObject({ kind: 'foreign_response', status: undefined });
});

it('reads the problem code of a rejected download', async () => {
  const { manager } = await runServerCommand('createOrganization');
  const { rooms } = await runServerCommand('createListing', { manager });
  const client = await createUserClient((await runServerCommand('createOrganization')).manager);

  const download = client.getMedia({ path: { mediaKey: rooms[0].shots[0].mediaKey } });

  await expect(download).rejects.toMatchObject({ kind: 'problem', status: 404, code: 'not_found' });
});

it('sends reserved characters in a query as text', async () => {
  const { manager } = await runServerCommand('createOrganization');
  await runServerCommand('createListing', { manager, name: 'B&B #2 + 50%', rooms: [] });
  await runServerCommand('createListing', { manager, name: 'B&B #3', rooms: [] });
  const client = await createUserClient(manager);

  const { items } = await client.listListings({ query: { search: 'B&B #2 + 50%' } });

  expect(items.map(({ name }) => name)).toEqual(['B&B #2 + 50%']);
});
