import { execFileSync, type ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, startProcess, stopProcess, waitForPort } from './processes';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export const FAKE_ANALYSER_ENVIRONMENT = { ROOM_ANALYSER: 'dev.fake_analyser.FakeRoomAnalyser' };

/** The arguments of `poetry` that start the worker. */
export const WORKER_ARGUMENTS =
  'run celery --app config --quiet worker --concurrency 1 --without-mingle'.split(' ');

type Environment = Record<string, string>;

export interface TestServer {
  apiUrl: string;
  /** Variables that point `manage.py` and further processes at this server's data. */
  environment: Environment;
  stop(): Promise<void>;
}

export function getSpawnOptions(environment: Environment) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
}

export function runManagementCommand(environment: Environment, ...args: string[]): string {
  return execFileSync('poetry', ['run', 'python', 'manage.py', ...args], {
    ...getSpawnOptions(environment),
    encoding: 'utf8',
  });
}

/** Returns the arguments of `poetry` that start the API. */
export function getApiArguments(port: number): string[] {
  return [
    ...`run uvicorn config.asgi:application --port ${port} --log-level warning`.split(' '),
    '--lifespan=off',
    // While Babel blocks a test's event loop, it cannot see that an idle connection was closed.
    '--timeout-keep-alive=3600',
  ];
}

export function startApi(environment: Environment, port: number): ChildProcess {
  return startProcess('poetry', getApiArguments(port), getSpawnOptions(environment));
}

export function startWorker(environment: Environment): ChildProcess {
  return startProcess('poetry', WORKER_ARGUMENTS, getSpawnOptions(environment));
}

/** Starts the API and a worker with their own database, Redis keys, media and mail directory. */
export async function startTestServer(overrides: Environment = {}): Promise<TestServer> {
  const port = await findFreePort();
  const instanceName = `sunpatch_test_${port}`;
  const directory = mkdtempSync(path.join(tmpdir(), instanceName));
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///sunpatch');
  databaseUrl.pathname = `/${instanceName}`;
  const environment = {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: instanceName,
    MEDIA_ROOT: path.join(directory, 'media'),
    EMAIL_URL: `filemail:///${path.join(directory, 'mail')}`,
    ...overrides,
  };

  runManagementCommand(environment, 'prepare_database', '--reset');
  const processes = [startApi(environment, port), startWorker(environment)];
  await waitForPort(port);

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    environment,
    async stop() {
      await Promise.all(processes.map(stopProcess));
      runManagementCommand(environment, 'drop_database');
      rmSync(directory, { recursive: true });
    },
  };
}

type SharedServer = Omit<TestServer, 'stop'>;

/** Publishes `server` to the test runner's worker processes. */
export function shareServer({ apiUrl, environment }: SharedServer): void {
  process.env.TEST_SERVER = JSON.stringify({ apiUrl, environment });
}

export function getSharedServer(): SharedServer {
  if (!process.env.TEST_SERVER) throw new Error('TEST_SERVER is not set; globalSetup did not run');
  return JSON.parse(process.env.TEST_SERVER);
}
