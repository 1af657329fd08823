import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api';
import type { Transport } from '@/lib/api/api-client';

import { pressButton } from '../press-button';
import { getPathname } from '../render-app';
import type { FakeDeviceServices } from '../test-services';
import { createUserClient, launchApp } from './phone';
import { runServerCommand } from './server';

interface TestUser {
  id: string;
  email: string;
  password: string;
}

interface CaptureOptions {
  rooms?: { name: string; views: string[] }[];
  wrapTransport?: (transport: Transport) => Transport;
}

interface CaptureScenario {
  orgId: string;
  manager: TestUser;
  reporter: TestUser;
  listingId: string;
  phone: FakeDeviceServices;
}

const TWO_ROOMS = [
  { name: 'Bedroom', views: ['bed-doorway'] },
  { name: 'Bathroom', views: ['basin'] },
];

export function listFiles({ photoFiles }: FakeDeviceServices, directoryName: 'photos' | 'references'): string[] {
  return [...photoFiles.uris.keys()].filter((path) => path.includes(`/${directoryName}/`));
}

export function setOnline({ network }: FakeDeviceServices, isOnline: boolean): Promise<void> {
  return act(async () => network.setOnline(isOnline));
}

/** Opens a new listing, "Harbor Suite", on a Reporter's phone, and waits until its reference photos are stored. */
export async function openNewListing({
  rooms = TWO_ROOMS,
  wrapTransport,
}: CaptureOptions = {}): Promise<CaptureScenario> {
  const organization =
    await runServerCommand<Pick<CaptureScenario, 'orgId' | 'manager' | 'reporter'>>('createOrganization');
  const { manager, reporter } = organization;
  const { id: listingId } = await runServerCommand<{ id: string }>('createListing', {
    manager,
    name: 'Harbor Suite',
    rooms,
  });

  const phone = await launchApp({ user: reporter, url: `/listings/${listingId}`, wrapTransport });
  await waitFor(() => expect(listFiles(phone, 'references')).toHaveLength(rooms.flatMap(({ views }) => views).length));
  return { ...organization, listingId, phone };
}

/** Starts an inspection from the listing's screen, and resolves with its id. */
export async function startInspection(): Promise<string> {
  await pressButton('Start inspection');
  await screen.findByRole('progressbar', { name: /^Room 1 of/ });
  return getPathname().split('/')[2] ?? '';
}

export async function readInspection(user: TestUser, inspectionId: string): Promise<Schemas['Inspection']> {
  const client = await createUserClient(user);
  return client.getInspection({ path: { inspectionId } });
}
