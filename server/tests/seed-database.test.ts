import { beforeEach, describe, expect, it, vi } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.ts';
import { createOrganization } from './support/account-factories.ts';
import { server } from './support/test-server.ts';

beforeEach(() => server.database.query('truncate organizations cascade'));

describe('seedDatabase', () => {
  it('leaves a database that has an organization unchanged', async () => {
    const { orgId } = await createOrganization(server);

    await seedDatabase(server);

    expect((await server.database.query('select id from organizations')).rows).toEqual([{ id: orgId }]);
  });

  it('starts again after an interrupted run', { timeout: 180_000 }, async () => {
    vi.spyOn(server.mediaStore, 'writeObject').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(seedDatabase(server)).rejects.toThrow('ENOSPC');

    await seedDatabase(server);

    const { rows } = await server.database.query('select distinct status from inspections order by status');
    expect(rows.map(({ status }) => status)).toEqual(['approved', 'in_progress', 'needs_retake', 'submitted']);
  });
});
