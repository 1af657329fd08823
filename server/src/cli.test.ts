import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createOrganization } from '../tests/support/account-factories.ts';
import { createAnonymousClient, createApiClient } from '../tests/support/api-client.ts';
import { server } from '../tests/support/test-server.ts';

const CLI_PATH = fileURLToPath(new URL('cli.ts', import.meta.url));

function runCli(commandArguments: string[], databaseUrl = server.databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: 'https://roomtrue.example.com' };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', CLI_PATH, ...commandArguments], { env });
}

it('migrates an empty database from two processes at once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const results = await Promise.all([runCli(['migrate'], databaseUrl), runCli(['migrate'], databaseUrl)]);

  expect(results.map(({ stdout }) => stdout)).toEqual([
    'The database is up to date.\n',
    'The database is up to date.\n',
  ]);
});

it('prints a set-up link that the server accepts', async () => {
  const { stdout } = await runCli(['create-setup-link']);

  const [pageUrl, setupToken] = stdout.trim().split('#token=');
  const response = await createAnonymousClient(server).post('/setup-link/verification').send({ setupToken });
  expect(pageUrl).toBe('https://roomtrue.example.com/console/setup');
  expect(response.status).toBe(204);
});

it("sets the subscription status of a user's organization", async () => {
  const { orgId, admin } = await createOrganization(server);
  const client = await createApiClient(server, admin);

  const { stdout } = await runCli(['set-subscription', admin.email, 'past_due']);

  expect(stdout).toBe(`Harbor Stay (${orgId}): active -> past_due\n`);
  expect((await client.get('/organization')).body.subscriptionStatus).toBe('past_due');
});

it('lists each organization with its number of administrators', async () => {
  const { orgId } = await createOrganization(server);

  const { stdout } = await runCli(['list-organizations']);

  expect(stdout).toContain(`${orgId}\tactive\t1\t"Harbor Stay"\n`);
});

it('exits with code 1 and names an unknown organization', async () => {
  await expect(runCli(['set-subscription', 'nobody@example.com', 'active'])).rejects.toMatchObject({
    code: 1,
    stderr: 'organization=nobody@example.com was not found\n',
  });
});

it('exits with code 1 and lists the statuses for an unknown status', async () => {
  await expect(runCli(['set-subscription', 'alex@example.com', 'paid'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('<active | past_due | canceled>'),
  });
});
