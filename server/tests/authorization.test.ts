import type { Response } from 'supertest';
import { expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { setSubscription } from '../src/modules/accounts/organizations/set-subscription.ts';
import { createOrganization, createUser } from './support/account-factories.ts';
import { createAnonymousClient, createApiClient } from './support/api-client.ts';
import { accountRows } from './support/authorization/account-rows.ts';
import { inspectionRows } from './support/authorization/inspection-rows.ts';
import { listingRows } from './support/authorization/listing-rows.ts';
import { preparePassedInspection } from './support/authorization/records.ts';
import { CALLER_KINDS, type CallerKind, type RequestInput, type Team } from './support/authorization/table.ts';
import { server } from './support/test-server.ts';

const rows = { ...accountRows, ...listingRows, ...inspectionRows };

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, requestBody }]) => ({
    operationId,
    method,
    path,
    mediaType: Object.keys(requestBody?.content ?? {})[0],
  })),
);

type Operation = (typeof operations)[number];

async function createTeam(): Promise<Team> {
  const { orgId, admin, manager } = await createOrganization(server);
  return {
    server,
    orgId,
    temporaryPasswordAdmin: await createUser(server, { orgId, role: 'admin', hasTemporaryPassword: true }),
    foreignAdmin: (await createOrganization(server)).admin,
    managerOutOfScope: await createUser(server, { orgId, role: 'manager', listingIds: [] }),
    reporter: await createUser(server, { orgId, role: 'reporter', listingIds: [] }),
    managerInScope: await createUser(server, { orgId, role: 'manager', listingIds: [] }),
    manager,
    admin,
    canceledAdmin: await createUser(server, { orgId, role: 'admin' }),
  };
}

async function sendRequest(
  team: Team,
  callerKind: CallerKind,
  { method, path, mediaType }: Operation,
  input: RequestInput,
) {
  const client =
    callerKind === 'anonymous' ? createAnonymousClient(server) : await createApiClient(server, team[callerKind]);
  const request = client[method](path.replaceAll(/\{(\w+)\}/g, (_match, name) => input.params[name])).query(
    input.query ?? {},
  );

  if (mediaType === 'multipart/form-data') {
    return request.field(input.fields).attach('photo', await server.readPhoto('bed-doorway', 'clean'), 'photo.jpg');
  }
  return mediaType ? request.send(input.body ?? {}) : request;
}

function getHiddenIds(team: Team, callerKind: CallerKind, { params }: RequestInput) {
  const scopedIds = [params?.listingId, params?.inspectionId].filter((id) => id !== undefined);
  if (callerKind === 'foreignAdmin') return [...scopedIds, team.managerInScope.id];
  return callerKind === 'managerOutOfScope' ? scopedIds : [];
}

function getOutcome(response: Response, hiddenIds: string[]) {
  if (!response.ok) return response.body.code;
  return hiddenIds.some((id) => response.text?.includes(id)) ? 'leak' : 'success';
}

async function collectOutcomes(operation: Operation) {
  const team = await createTeam();
  const outcomes: Partial<Record<CallerKind, string>> = {};
  let input: RequestInput | undefined;

  for (const callerKind of CALLER_KINDS) {
    input ??= (await rows[operation.operationId].prepareInput?.(team)) ?? {};
    if (callerKind === 'canceledAdmin') await setSubscription(server, team.orgId, 'canceled');

    const response = await sendRequest(team, callerKind, operation, input);
    outcomes[callerKind] = getOutcome(response, getHiddenIds(team, callerKind, input));
    // A successful write changes its records, so the next caller needs new ones.
    if (response.ok && operation.method !== 'get') input = undefined;
  }
  return outcomes;
}

it('has a row for each operation in openapi.json, and for no other', () => {
  expect(Object.keys(rows).sort()).toEqual(operations.map(({ operationId }) => operationId).sort());
});

it.each(operations)('authorizes $operationId for each kind of caller', async (operation) => {
  const successForAll = Object.fromEntries(CALLER_KINDS.map((callerKind) => [callerKind, 'success']));
  const expectedOutcomes = Object.assign(successForAll, ...rows[operation.operationId].requires);

  expect(await collectOutcomes(operation)).toEqual(expectedOutcomes);
});

it.each(['foreignAdmin', 'managerOutOfScope'] as const)('approves nothing in a batch from %s', async (callerKind) => {
  const team = await createTeam();
  const { params, body } = await preparePassedInspection(team);
  const client = await createApiClient(server, team[callerKind]);

  const response = await client
    .post('/review-queue/approvals')
    .send({ approvals: [{ ...body, inspectionId: params.inspectionId }] });

  expect(response.body).toEqual({ approvedCount: 0, changedInspections: [] });
});
