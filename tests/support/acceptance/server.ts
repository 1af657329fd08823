import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

interface Reply<Result> {
  requestId: number;
  result: Result;
  error?: string;
}

let serverProcess: ChildProcess;
let lastRequestId = 0;

/** Runs one of the commands of server/tests/support/acceptance-server.ts, such as `createOrganization`. */
export function runServerCommand<Result>(command: string, options?: object): Promise<Result> {
  const requestId = ++lastRequestId;

  return new Promise((resolve, reject) => {
    function handleExit(exitCode: number | null): void {
      reject(new Error(`the server exited with exitCode=${exitCode} during command=${command}`));
    }

    function handleReply(reply: Reply<Result>): void {
      if (reply.requestId !== requestId) return;
      serverProcess.off('message', handleReply).off('exit', handleExit);
      if (reply.error === undefined) resolve(reply.result);
      else reject(new Error(`command=${command} failed: ${reply.error}`));
    }

    serverProcess.on('message', handleReply).on('exit', handleExit).send({ requestId, command, options });
  });
}

export async function startServer(): Promise<void> {
  serverProcess = fork('tests/support/acceptance-server.ts', { cwd: SERVER_DIRECTORY, execArgv: ['--import', 'tsx'] });
  serverProcess.setMaxListeners(0);
  await runServerCommand('getUrl');
}

export async function stopServer(): Promise<void> {
  if (serverProcess.connected) {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  }
}
