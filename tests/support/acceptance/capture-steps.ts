import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/lib/api';
import type { Transport } from '@/lib/api/api-client';

import { pressButton } from '../press-button';
import { getPathname } from '../render-app';
import type { FakeDeviceServices } from '../test-services';
import {
  createOrganizationWithListing,
  type OrganizationWithListing,
  type TestRoom,
  type TestUser,
} from './organization';
import { createUserClient, launchApp } from './phone';

interface CaptureOptions {
  rooms?: TestRoom[];
  wrapTransport?: (transport: Transport) => Transport;
}

interface CaptureScenario extends OrganizationWithListing {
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
  const organization = await createOrganizationWithListing(rooms);
  const { reporter, listing } = organization;

  const phone = await launchApp({ user: reporter, url: `/listings/${listing.id}`, wrapTransport });
  await waitFor(() => expect(listFiles(phone, 'references')).toHaveLength(rooms.flatMap(({ views }) => views).length));
  return { ...organization, phone };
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
