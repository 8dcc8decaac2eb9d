import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];

export const APP_ID = 'org.example.chat';

/** The output of `expo prebuild` for a release build, in a temporary directory. */
export class PrebuiltProject {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'veranda-prebuild-'));

  constructor(platform: 'ios' | 'android') {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, this.getPath(input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), this.getPath('node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
      cwd: this.directory,
      stdio: 'pipe',
      env: {
        ...process.env,
        APP_ID,
        HOSTED_SERVICE_URL: 'https://chat.example.org',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    });
  }

  getPath(relativePath: string) {
    return path.join(this.directory, relativePath);
  }

  hasFile(relativePath: string) {
    return existsSync(this.getPath(relativePath));
  }

  readFile(relativePath: string) {
    return readFileSync(this.getPath(relativePath), 'utf8');
  }

  delete() {
    rmSync(this.directory, { recursive: true });
  }
}
