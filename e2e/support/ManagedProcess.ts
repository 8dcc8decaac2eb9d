import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

export type Environment = Record<string, string>;

type ManagedProcessOptions = {
  command: string;
  args: string[];
  cwd?: string;
  environment?: Environment;
  /** Responds once the process is ready. */
  url: string;
};

const STARTUP_TIMEOUT_MS = 60_000;

/** A server that a test can kill and start again. */
export class ManagedProcess {
  /** Everything that the process has written to stdout and stderr. */
  output = '';

  private readonly options: ManagedProcessOptions;
  private child: ChildProcess | undefined;

  constructor(options: ManagedProcessOptions) {
    this.options = options;
  }

  async start(): Promise<void> {
    const { command, args, cwd, environment, url } = this.options;
    const child = spawn(command, args, { cwd, env: { ...process.env, ...environment } });
    this.child = child;
    child.stdout.on('data', (text) => (this.output += text));
    child.stderr.on('data', (text) => (this.output += text));
    await expect(() => fetch(url))
      .toPass({ intervals: [200], timeout: STARTUP_TIMEOUT_MS })
      .catch((cause) => {
        throw new Error(`${url} did not respond. Output of ${command}:\n${this.output}`, { cause });
      });
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}
