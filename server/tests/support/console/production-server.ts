import { execFile, spawn, type ChildProcess, type ChildProcessByStdio } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { generate as generateCertificate } from 'selfsigned';
import { z } from 'zod';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases.ts';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox.ts';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;
const apiStartLineSchema = z.object({ address: z.object({ port: z.int() }) });

interface ProductionServer {
  url: string;
  mails: SmtpInbox['mails'];
  createSetupLink(): Promise<string>;
}

function getNodeArguments(entryPoint: 'cli' | 'main' | 'worker'): string[] {
  return ['--import', 'tsx', fileURLToPath(new URL(`../../../src/${entryPoint}.ts`, import.meta.url))];
}

async function runCommand(command: string, env: NodeJS.ProcessEnv): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [...getNodeArguments('cli'), command], { env });
  return stdout.trim();
}

function waitForStartLine(child: ChildProcessByStdio<null, Readable, null>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes(' started"')) resolve(JSON.parse(line));
    });
    child.on('exit', (exitCode) => reject(new Error(`${child.spawnargs.at(-1)} ended with exitCode=${exitCode}`)));
  });
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}

/** Runs `operation` against the production entry points, with an empty database, HTTPS, and SMTP over TLS. */
export async function withProductionServer(operation: (server: ProductionServer) => Promise<void>): Promise<void> {
  const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
  });
  const databaseUrl = await createTemporaryDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'roomtrue-test-'));
  const certificatePath = path.join(directory, 'certificate.pem');
  const keyPath = path.join(directory, 'key.pem');
  const inbox = await startSmtpInbox({ cert, key });
  const children: ChildProcess[] = [];
  const env = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `https://${HOST}`,
    ACCESS_TOKEN_SECRET: randomBytes(32).toString('base64'),
    MEDIA_DIRECTORY: directory,
    HOST,
    PORT: '0',
    TLS_CERTIFICATE_FILE: certificatePath,
    TLS_KEY_FILE: keyPath,
    NODE_EXTRA_CA_CERTS: certificatePath,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'roomtrue@example.com',
    COMPARISON_THREAD_COUNT: '1',
  };

  function startProcess(entryPoint: 'main' | 'worker'): Promise<unknown> {
    const child = spawn(process.execPath, getNodeArguments(entryPoint), { env, stdio: ['ignore', 'pipe', 'inherit'] });
    children.push(child);
    return waitForStartLine(child);
  }

  try {
    await Promise.all([writeFile(certificatePath, cert), writeFile(keyPath, key)]);
    await runCommand('migrate', env);
    const [apiStartLine] = await Promise.all([startProcess('main'), startProcess('worker')]);
    const url = `https://${HOST}:${apiStartLineSchema.parse(apiStartLine).address.port}`;
    await operation({
      url,
      mails: inbox.mails,
      createSetupLink: () => runCommand('create-setup-link', { ...env, PUBLIC_URL: url }),
    });
  } finally {
    await Promise.all(children.map(killProcess));
    await inbox.stop();
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true });
  }
}
