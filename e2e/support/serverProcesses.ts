import { execFileSync } from 'node:child_process';

import { type Environment, ManagedProcess } from './ManagedProcess';

const PYTHON = '.venv/bin/python';
const SERVER_DIRECTORY = 'server';

/** `moduleArgs` follow `python -m`, and `url` responds once the module is ready. */
export function createPythonProcess(
  moduleArgs: string[],
  url: string,
  environment?: Environment,
): ManagedProcess {
  const args = ['-m', ...moduleArgs];
  return new ManagedProcess({ command: PYTHON, args, cwd: SERVER_DIRECTORY, environment, url });
}

/** Replaces the database at `environment.DATABASE_URL` with one that holds the seed data. */
export function resetDatabase(environment: Environment): void {
  execFileSync(PYTHON, ['-m', 'dev', 'prepare-database', '--reset'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}
