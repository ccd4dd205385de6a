import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { waitFor } from '@testing-library/react-native';

interface ServiceDefinition {
  command: string;
  args: string[];
  options: SpawnOptions;
  killSignal?: NodeJS.Signals;
  /** Rejects until the service accepts requests. */
  checkReadiness?: () => Promise<unknown>;
}

/** A child process that a test can kill and start again. */
export class ServiceProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly definition: ServiceDefinition) {}

  /** Does nothing if the process is running. */
  async start(): Promise<void> {
    if (this.child) return;
    const { command, args, options, checkReadiness } = this.definition;
    let errorOutput = '';
    // The child stays in Jest's process group, so Ctrl-C stops it too.
    this.child = spawn(command, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    this.child.stderr.on('data', (chunk) => (errorOutput += chunk));
    this.child.once('exit', () => (this.child = null));
    await once(this.child, 'spawn');
    await waitFor(async () => checkReadiness?.(), {
      onTimeout: () => new Error(`${command} ${args.join(' ')} is not ready:\n${errorOutput}`),
    });
  }

  /** Ends the process as a crash would, without letting it finish its work. */
  async kill(): Promise<void> {
    if (!this.child) return;
    this.child.kill(this.definition.killSignal ?? 'SIGKILL');
    await once(this.child, 'exit');
  }
}
