import { runServerCommand } from './server';

export interface TestUser {
  id: string;
  email: string;
  password: string;
}

export interface TestRoom {
  name: string;
  /** Directory names under server/dev/photos, one per reference shot. */
  views: string[];
}

export interface OrganizationWithListing {
  orgId: string;
  manager: TestUser;
  reporter: TestUser;
  listing: { id: string };
}

/** Creates an organization with the listing "Harbor Suite", which has one bedroom if `rooms` is omitted. */
export async function createOrganizationWithListing(rooms?: TestRoom[]): Promise<OrganizationWithListing> {
  const organization = await runServerCommand<Omit<OrganizationWithListing, 'listing'>>('createOrganization');
  const options = { manager: organization.manager, name: 'Harbor Suite', rooms };
  return { ...organization, listing: await runServerCommand('createListing', options) };
}
