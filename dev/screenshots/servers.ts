import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { APP_URL, SERVER_URL } from './addresses';

async function areServersListening(): Promise<boolean> {
  const results = await Promise.allSettled([fetch(APP_URL), fetch(SERVER_URL)]);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Runs `npm run dev` until both of its servers respond. Returns a function that stops them. */
export async function startServers(): Promise<() => void> {
  const { commands, result } = concurrently(['npm:dev'], { raw: true });
  let hasExited = false;
  void Promise.allSettled([result]).then(() => (hasExited = true));

  while (!(await areServersListening())) {
    if (hasExited) {
      throw new Error('`npm run dev` exited before its servers were listening');
    }
    await sleep(1000);
  }
  return () => commands.forEach((command) => command.kill());
}
