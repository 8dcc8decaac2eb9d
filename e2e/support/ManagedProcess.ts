import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

type ManagedProcessOptions = {
  command: string;
  args: string[];
  cwd?: string;
  environment: Record<string, string>;
  /** Responds once the process is ready. */
  url: string;
};

/** A server that a test can kill and start again. */
export class ManagedProcess {
  private readonly options: ManagedProcessOptions;
  private child: ChildProcess | undefined;

  constructor(options: ManagedProcessOptions) {
    this.options = options;
  }

  async start(): Promise<void> {
    const { command, args, cwd, environment, url } = this.options;
    this.child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...environment },
      stdio: 'ignore',
    });
    await expect(() => fetch(url)).toPass({ intervals: [200], timeout: 60_000 });
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}
