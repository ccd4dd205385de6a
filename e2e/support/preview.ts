import { execFileSync } from 'node:child_process';

import {
  findFreePort,
  startProcess,
  stopProcess,
  waitForPort,
} from '../../tests/support/processes';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the browser preview with the production bundler settings and serves it on loopback. */
export async function startPreview(): Promise<Preview> {
  execFileSync('npm', ['run', 'build:preview'], { stdio: ['ignore', 'ignore', 'inherit'] });
  const port = await findFreePort();
  const args = `sirv dev/build --single --quiet --host 127.0.0.1 --port ${port}`;
  const server = startProcess('npx', args.split(' '), {});
  await waitForPort(port);
  return { url: `http://127.0.0.1:${port}`, stop: () => stopProcess(server) };
}
