import { z } from 'zod';
import { systemClock as clock } from './clock.ts';
import { databaseConfigSchema, parseConfig, publicUrlConfigSchema } from './config.ts';
import { createDatabase, type Database } from './db/database.ts';
import { SUBSCRIPTION_STATUSES } from './db/schema/index.ts';
import { nameSchema } from './http/schemas.ts';
import { createLogger } from './logger.ts';
import { migrateDatabase } from './migrate.ts';
import { emailSchema } from './modules/accounts/fields.ts';
import { createAdministrator, promoteToAdministrator } from './modules/accounts/organizations/appoint-administrator.ts';
import { listOrganizations } from './modules/accounts/organizations/organization-lookup.ts';
import { setSubscription } from './modules/accounts/organizations/set-subscription.ts';
import { createSetupLink } from './modules/accounts/organizations/setup.ts';
import { runEntryPoint } from './process-lifecycle.ts';

const USAGE = `Commands:
  migrate
      Apply pending database migrations.
  create-setup-link
      Print a single-use link, valid for 7 days, at which an administrator creates an organization.
  list-organizations
      Print the id, subscription status, number of active administrators and name of each organization.
  set-subscription <organization id | email of one of its users> <${SUBSCRIPTION_STATUSES.join(' | ')}>
      Set the subscription status of an organization.
  promote-administrator <email>
      Make an existing user an administrator of their organization.
  create-administrator <organization id | email of one of its users> <new email> <name>
      Add an administrator to an organization, and print their temporary password.`;

const commandSchema = z.union([
  z.tuple([z.literal('migrate')]),
  z.tuple([z.literal('create-setup-link')]),
  z.tuple([z.literal('list-organizations')]),
  z.tuple([z.literal('set-subscription'), z.string(), z.enum(SUBSCRIPTION_STATUSES)]),
  z.tuple([z.literal('promote-administrator'), emailSchema]),
  z.tuple([z.literal('create-administrator'), z.string(), emailSchema, nameSchema]),
]);

/** Returns the text to print. */
async function runCommand(database: Database, command: z.infer<typeof commandSchema>): Promise<string> {
  switch (command[0]) {
    case 'migrate':
      await migrateDatabase(database);
      return 'The database is up to date.';
    case 'create-setup-link':
      return createSetupLink({ database, clock }, parseConfig(publicUrlConfigSchema).PUBLIC_URL);
    case 'list-organizations':
      return (await listOrganizations(database))
        .map((row) => [row.id, row.subscriptionStatus, row.administratorCount, JSON.stringify(row.name)].join('\t'))
        .join('\n');
    case 'set-subscription': {
      const [, idOrEmail, newStatus] = command;
      const { id, name, subscriptionStatus } = await setSubscription({ database, clock }, idOrEmail, newStatus);
      return `${name} (${id}): ${subscriptionStatus} -> ${newStatus}`;
    }
    case 'promote-administrator': {
      const [, email] = command;
      await promoteToAdministrator({ database, clock }, email);
      return `${email} is an administrator.`;
    }
    case 'create-administrator': {
      const [, idOrEmail, email, displayName] = command;
      const password = await createAdministrator({ database, clock }, idOrEmail, { email, displayName });
      return `Temporary password of ${email}, valid for 7 days: ${password}`;
    }
  }
}

async function runCli(commandArguments: string[]): Promise<void> {
  const { data: command } = commandSchema.safeParse(commandArguments);
  if (!command) throw new Error(`Invalid arguments: "${commandArguments.join(' ')}"\n\n${USAGE}`);

  const { DATABASE_URL, LOG_LEVEL } = parseConfig(databaseConfigSchema);
  const database = createDatabase(DATABASE_URL, createLogger(LOG_LEVEL));
  try {
    console.log(await runCommand(database, command));
  } finally {
    await database.end();
  }
}

await runEntryPoint(() => runCli(process.argv.slice(2)));
