import type { ChildProcess, StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';

import { stopProcessGroup } from '../dev/scripts/processes';

/** A restartable process group that appends its output to `logPath`. */
export class ServiceProcess {
  private child?: ChildProcess;

  constructor(
    readonly logPath: string,
    private readonly spawnProcess: (stdio: StdioOptions) => ChildProcess,
  ) {}

  start(): void {
    const logDescriptor = openSync(this.logPath, 'a');
    this.child = this.spawnProcess(['ignore', logDescriptor, logDescriptor]);
    closeSync(logDescriptor);
  }

  sendSignal(signal: NodeJS.Signals): void {
    if (this.child) stopProcessGroup(this.child, signal);
  }

  async kill(): Promise<void> {
    this.sendSignal('SIGKILL');
    if (this.child) await once(this.child, 'exit');
  }
}
