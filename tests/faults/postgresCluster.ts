import { execFile, execFileSync, spawn } from 'node:child_process';
import { chownSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitFor } from '@testing-library/react-native';

import { ServiceProcess } from './serviceProcess';

export async function readOutput(command: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(await readOutput('id', '-u', 'postgres')),
    gid: Number(await readOutput('id', '-g', 'postgres')),
  };
}

/** Creates a cluster in `directory` that listens on the loopback `port` once it is started. */
export async function createPostgresCluster(directory: string, port: number) {
  const binaryDirectory = await readOutput('pg_config', '--bindir');
  const owner = await getClusterOwner();
  const options = { ...owner, cwd: directory };
  chownSync(directory, owner.uid, owner.gid);
  const initdbArguments = '--username postgres --auth trust --no-locale --no-sync cluster';
  execFileSync(path.join(binaryDirectory, 'initdb'), initdbArguments.split(' '), options);

  const origin = `postgres://postgres@127.0.0.1:${port}`;
  const databaseUrl = `${origin}/sunpatch`;
  const psqlPath = path.join(binaryDirectory, 'psql');

  function waitForLock(tableName: string, condition: string) {
    const query = `SELECT 1 FROM pg_locks WHERE relation = '${tableName}'::regclass AND ${condition}`;
    return waitFor(async () =>
      expect(await readOutput(psqlPath, '-X', '--tuples-only', '-c', query, databaseUrl)).not.toBe(
        '',
      ),
    );
  }

  return {
    databaseUrl,
    process: new ServiceProcess({
      command: path.join(binaryDirectory, 'postgres'),
      args: `-D cluster -h 127.0.0.1 -p ${port} --unix_socket_directories= --fsync=off`.split(' '),
      options,
      // Aborts every backend without a checkpoint, so the next start runs crash recovery.
      killSignal: 'SIGQUIT',
      checkReadiness: () => readOutput(psqlPath, '-X', '-c', 'SELECT 1', `${origin}/postgres`),
    }),

    /** Blocks the write to `tableName` that `startWrite` causes until `onBlocked` has resolved. */
    async interruptWrite(tableName: string, startWrite: () => unknown, onBlocked: () => unknown) {
      const session = spawn(psqlPath, ['-X', databaseUrl], { stdio: ['pipe', 'ignore', 'ignore'] });
      try {
        session.stdin.write(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE;\n`);
        await waitForLock(tableName, "mode = 'ShareLock' AND granted");
        await startWrite();
        await waitForLock(tableName, 'NOT granted');
        await onBlocked();
      } finally {
        session.kill();
      }
    },
  };
}
