import { createPrivateKey } from 'node:crypto';
import { constants, getPriority, setPriority } from 'node:os';
import { z } from 'zod';
import { createSmtpMailer } from './adapters/mailer/smtp-mailer.ts';
import {
  createPlatformPushSender,
  type PlatformPushSenderOptions,
} from './adapters/push-sender/platform-push-sender.ts';
import { createComparisonPool } from './comparison/pool.ts';
import { apnsConfigSchema, commonConfigSchema, parseConfig, readConfigFile, workerConfigSchema } from './config.ts';
import { startJobRunner } from './jobs/job-runner.ts';
import { allJobs } from './modules/index.ts';
import { runEntryPoint, waitForShutdownSignal } from './process-lifecycle.ts';
import { createProductionDependencies } from './production-dependencies.ts';

const serviceAccountSchema = z.object({ project_id: z.string(), client_email: z.string(), private_key: z.string() });

function readFcmCredentials(path: string): PlatformPushSenderOptions['fcm'] {
  const text = readConfigFile('FCM_SERVICE_ACCOUNT_FILE', path).toString();
  try {
    const account = serviceAccountSchema.parse(JSON.parse(text));
    return { projectId: account.project_id, clientEmail: account.client_email, privateKey: account.private_key };
  } catch {
    throw new Error('FCM_SERVICE_ACCOUNT_FILE must be JSON with project_id, client_email and private_key');
  }
}

function readApnsCredentials(path: string): PlatformPushSenderOptions['apns'] {
  const config = parseConfig(apnsConfigSchema);
  const signingKey = readConfigFile('APNS_KEY_FILE', path).toString();
  try {
    createPrivateKey(signingKey);
  } catch {
    throw new Error('APNS_KEY_FILE must be a private key in a .p8 file');
  }
  return {
    signingKey,
    keyId: config.APNS_KEY_ID,
    teamId: config.APNS_TEAM_ID,
    bundleId: config.APNS_BUNDLE_ID,
    environment: config.APNS_ENVIRONMENT,
  };
}

async function runWorker(): Promise<void> {
  const config = parseConfig(commonConfigSchema.and(workerConfigSchema));
  const threadCount = config.COMPARISON_THREAD_COUNT;
  const mailer = createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM, requireTls: true });
  const pushSender = createPlatformPushSender({
    fcm: config.FCM_SERVICE_ACCOUNT_FILE ? readFcmCredentials(config.FCM_SERVICE_ACCOUNT_FILE) : undefined,
    apns: config.APNS_KEY_FILE ? readApnsCredentials(config.APNS_KEY_FILE) : undefined,
  });
  const dependencies = await createProductionDependencies(config);

  // The comparison threads inherit this, so that on a shared machine a backlog does not delay the API's responses.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const imageComparer = createComparisonPool({ threadCount });
  const jobRunner = await startJobRunner({ ...dependencies, imageComparer, mailer, pushSender }, allJobs, threadCount);
  dependencies.logger.info({ threadCount }, 'worker started');

  await waitForShutdownSignal();
  await jobRunner.stop();
  await imageComparer.close();
  await dependencies.database.end();
  dependencies.logger.info('worker stopped');
}

await runEntryPoint(runWorker);
