import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PORT_TIMEOUT_MS = 60_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function waitForPort(port: number): Promise<void> {
  const deadlineMs = Date.now() + PORT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const socket = connect(port, '127.0.0.1');
    const [result] = await Promise.allSettled([once(socket, 'connect')]);
    socket.destroy();
    if (result.status === 'fulfilled') return;
    await sleep(100);
  }
  throw new Error(`port ${port} did not open within ${PORT_TIMEOUT_MS} ms`);
}

/** Starts `command` in its own process group, so that `stopProcess` also ends its children. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
    ...options,
  });
  const stopChild = () => void stopProcess(child);
  process.once('exit', stopChild);
  child.once('exit', () => process.off('exit', stopChild));
  return child;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!child.pid || child.exitCode !== null || child.signalCode !== null) return;
  process.kill(-child.pid, 'SIGKILL');
  await once(child, 'exit');
}
