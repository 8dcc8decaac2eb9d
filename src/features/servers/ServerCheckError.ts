import { t } from 'i18next';

type ServerProblem =
  'invalidAddress' | 'httpsRequired' | 'unreachable' | 'notVeranda' | 'serverTooOld' | 'appTooOld';

export class ServerCheckError extends Error {
  readonly problem: ServerProblem;

  constructor(problem: ServerProblem) {
    super(`server check failed: ${problem}`);
    this.name = 'ServerCheckError';
    this.problem = problem;
  }
}

export function getServerCheckMessage(error: unknown): string {
  return t(`servers.problems.${error instanceof ServerCheckError ? error.problem : 'unreachable'}`);
}
