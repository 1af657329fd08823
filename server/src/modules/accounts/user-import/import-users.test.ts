import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOrganization } from '../../../../tests/support/account-factories.ts';
import { sendSignIn } from '../../../../tests/support/account-requests.ts';
import { createApiClient } from '../../../../tests/support/api-client.ts';
import { createListing } from '../../../../tests/support/listing-factories.ts';
import { server } from '../../../../tests/support/test-server.ts';

async function createAdminClient(listingNames: string[] = []) {
  const { admin } = await createOrganization(server);
  for (const name of listingNames) {
    await createListing(server, { manager: admin, name, rooms: [] });
  }
  return createApiClient(server, admin);
}

async function previewRows(csv: string, listingNames?: string[]) {
  const client = await createAdminClient(listingNames);
  return (await client.post('/user-import/preview').send({ csv }).expect(200)).body.rows;
}

describe('previewUserImport', () => {
  it('defaults to an English-speaking Reporter without listings', async () => {
    expect(await previewRows('Name,Email\n Ana  Silva ,Ana@Example.com')).toEqual([
      {
        rowNumber: 2,
        displayName: 'Ana Silva',
        email: 'ana@example.com',
        role: 'reporter',
        scopeAll: false,
        listings: [],
        locale: 'en',
        errors: [],
      },
    ]);
  });

  it.each([
    ['First name,Last name', 'Ana,Silva'],
    ['Nombre,Apellidos', 'Ana,Silva'],
    ['Full name,First name,Last name', 'Ana Silva,Ana,Silva'],
  ])('builds the name from the columns %s', async (header, cells) => {
    expect(await previewRows(`${header},Email\n${cells},ana@example.com`)).toMatchObject([
      { displayName: 'Ana Silva' },
    ]);
  });

  it('keeps a last name that is a substring of the first name', async () => {
    const rows = await previewRows('Nombre,Apellidos,Correo\nMartina,Martin,martina@example.com');

    expect(rows).toMatchObject([{ displayName: 'Martina Martin' }]);
  });

  it('reads the role, scope and language in Spanish', async () => {
    const rows = await previewRows('Nombre;Correo;Rol;Unidades;Idioma\nAna;ana@example.com;Gerente;Todas;Español');

    expect(rows).toMatchObject([{ role: 'manager', scopeAll: true, locale: 'es', errors: [] }]);
  });

  it.each([
    ['cabin; LOFT', ['Cabin', 'Loft']],
    ['Cabin, Loft, Cabin', ['Cabin', 'Loft']],
    ['4 Elm St, Apt 2; Loft', ['4 Elm St, Apt 2', 'Loft']],
  ])('resolves the listings "%s"', async (cell, expectedNames) => {
    const [row] = await previewRows(`Name,Email,Listings\nAna,ana@example.com,"${cell}"`, [
      'Cabin',
      'Loft',
      '4 Elm St, Apt 2',
    ]);

    expect(row.listings.map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['name_missing', ',ana@example.com,,,', ''],
    ['name_too_long', `${'a'.repeat(81)},ana@example.com,,,`, 'a'.repeat(81)],
    ['email_missing', 'Ana', ''],
    ['email_invalid', 'Ana,ana@example,,,', 'ana@example'],
    ['role_invalid', 'Ana,ana@example.com,Chef,,', 'Chef'],
    ['listing_not_found', 'Ana,ana@example.com,,Attic,', 'Attic'],
    ['language_invalid', 'Ana,ana@example.com,,,French', 'French'],
  ])('reports %s with its value', async (code, line, value) => {
    const [row] = await previewRows(`Name,Email,Role,Listings,Language\n${line}`);

    expect(row.errors).toEqual([{ code, value }]);
  });

  it('reports the second row with the same email', async () => {
    const rows = await previewRows('Name,Email\nAna,ana@example.com\nAnna,ANA@example.com');

    expect(rows.map(({ errors }) => errors)).toEqual([[], [{ code: 'email_duplicate', value: 'ana@example.com' }]]);
  });

  it("reports the email of another organization's user", async () => {
    const { reporter } = await createOrganization(server);

    expect(await previewRows(`Name,Email\nAna,${reporter.email}`)).toMatchObject([
      { errors: [{ code: 'email_taken' }] },
    ]);
  });

  it('creates nobody', async () => {
    const client = await createAdminClient();

    await client.post('/user-import/preview').send({ csv: 'Name,Email\nIvy,ivy@example.com' }).expect(200);

    expect((await client.get('/users').query({ search: 'ivy' })).body.items).toEqual([]);
  });
});

describe('importUsers', () => {
  it('creates a user with the values of their row and a temporary password', async () => {
    const client = await createAdminClient(['Cabin']);
    const email = `${randomUUID()}@example.com`;

    const response = await client
      .post('/user-import')
      .send({ csv: `Name,Email,Role,Listings,Language\nAna,${email},Manager,Cabin,es` });

    const session = await sendSignIn(server, { email, password: response.body.items[0].temporaryPassword });
    expect(session.body.user).toMatchObject({
      displayName: 'Ana',
      role: 'manager',
      listingCount: 1,
      locale: 'es',
      mustChangePassword: true,
    });
  });

  it('creates nobody if one row has an error', async () => {
    const client = await createAdminClient();

    const response = await client.post('/user-import').send({ csv: 'Name,Email\nIvy,ivy@example.com\nJoel,joel' });

    expect(response.body).toMatchObject({
      code: 'import_rows_invalid',
      detail: 'csv has invalid rows (row 3: email_invalid)',
    });
    expect((await client.get('/users').query({ search: 'ivy' })).body.items).toEqual([]);
  });
});
