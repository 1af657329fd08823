import { millisecondsInMinute } from 'date-fns/constants';
import { withUserTransaction, type AuthenticatedUser } from '../../src/db/database.ts';
import type { RequestContext, WorkerDependencies } from '../../src/dependencies.ts';
import { createLogger } from '../../src/logger.ts';
import { normalizePhoto } from '../../src/modules/media/normalize-photo.ts';
import type { UploadedPhoto } from '../../src/modules/media/schemas.ts';
import { createFakeClock, type FakeClock } from '../fakes/fake-clock.ts';
import { createFakeMailer } from '../fakes/fake-mailer.ts';
import { createFakePushSender } from '../fakes/fake-push-sender.ts';
import { memoizeImageComparer } from '../memoize-image-comparer.ts';
import { readSamplePhoto, type PhotoVariant } from '../sample-photos.ts';

/** The server's dependencies with an adjustable clock, and without mail or push output. */
export interface SeedEnvironment extends WorkerDependencies {
  clock: FakeClock;
}

const photosByPath = new Map<string, UploadedPhoto>();

export function createSeedEnvironment(dependencies: WorkerDependencies): SeedEnvironment {
  const silentLogger = createLogger('silent');
  return {
    ...dependencies,
    clock: createFakeClock(),
    imageComparer: memoizeImageComparer(dependencies.imageComparer),
    mailer: createFakeMailer(silentLogger),
    pushSender: createFakePushSender(silentLogger),
  };
}

/** Returns the new time. */
export function advanceMinutes({ clock }: SeedEnvironment, minuteCount: number): Date {
  clock.advanceTime(minuteCount * millisecondsInMinute);
  return clock.now();
}

export function runAsUser<Result>(
  environment: SeedEnvironment,
  user: AuthenticatedUser,
  operation: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  return withUserTransaction(environment.database, user, (tx) => operation({ ...environment, tx, user }));
}

export async function loadPhoto(view: string, variant: PhotoVariant): Promise<UploadedPhoto> {
  const path = `${view}/${variant}`;
  const photo = photosByPath.get(path) ?? (await normalizePhoto(await readSamplePhoto(view, variant)));
  photosByPath.set(path, photo);
  return photo;
}
