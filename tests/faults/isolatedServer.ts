import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { findFreePort, waitForPort } from '../support/processes';
import {
  FAKE_ANALYSER_ENVIRONMENT,
  getApiArguments,
  getSpawnOptions,
  runManagementCommand,
  WORKER_ARGUMENTS,
} from '../support/testServer';
import { createPostgresCluster, readOutput } from './postgresCluster';
import { ServiceProcess } from './serviceProcess';

/** Creates a server with its own PostgreSQL and Redis, so that killing them affects nobody else. */
export async function createIsolatedServer() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sunpatch_outages_'));
  const [postgresPort, redisPort, apiPort] = await Promise.all(
    Array.from({ length: 3 }, findFreePort),
  );
  const cluster = await createPostgresCluster(directory, postgresPort);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const environment = {
    ...FAKE_ANALYSER_ENVIRONMENT,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: cluster.databaseUrl,
    REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
    MEDIA_ROOT: path.join(directory, 'media'),
  };
  const checkHealth = () => axios.get(`${apiUrl}/health`, { adapter: 'http' });

  function waitForRedisResult(...command: string[]) {
    return waitFor(async () =>
      expect(await readOutput('redis-cli', '-u', environment.REDIS_URL, ...command)).not.toBe(''),
    );
  }

  // In dependency order.
  const processes = {
    postgres: cluster.process,
    redis: new ServiceProcess({
      command: 'redis-server',
      args: ['--bind', '127.0.0.1', '--port', String(redisPort), '--save', ''],
      options: { cwd: directory },
      checkReadiness: () => waitForPort(redisPort),
    }),
    worker: new ServiceProcess({
      command: 'poetry',
      args: WORKER_ARGUMENTS,
      options: getSpawnOptions(environment),
    }),
    api: new ServiceProcess({
      command: 'poetry',
      args: getApiArguments(apiPort),
      options: getSpawnOptions(environment),
      checkReadiness: checkHealth,
    }),
  };

  return {
    apiUrl,
    environment,
    processes,
    checkHealth,

    async prepareDatabase() {
      await Promise.all([processes.postgres.start(), processes.redis.start()]);
      runManagementCommand(environment, 'prepare_database');
    },

    async startProcesses() {
      for (const serviceProcess of Object.values(processes)) await serviceProcess.start();
    },

    /** Kills a process while the request from `startWrite` is inserting into `tableName`. */
    killDuringWrite: (processName, tableName, startWrite) =>
      cluster.interruptWrite(tableName, startWrite, () => processes[processName].kill()),

    waitForQueuedTask: () => waitForRedisResult('KEYS', '*:celery:celery'),
    waitForFeedSubscription: () => waitForRedisResult('PUBSUB', 'CHANNELS', '*feed'),

    async destroy() {
      await Promise.all(Object.values(processes).map((serviceProcess) => serviceProcess.kill()));
      rmSync(directory, { recursive: true });
    },
  };
}
