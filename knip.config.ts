import type { KnipConfig } from 'knip';

// knip loads app.config.ts, whose release variant requires HOSTED_SERVICE_URL.
process.env.APP_VARIANT = 'development';

const config: KnipConfig = {
  entry: [
    'src/app/**/*.{ts,tsx}',
    'dev/index.ts',
    'dev/*.config.*',
    'e2e/**/*.screens.ts',
    '**/*.test.{android,ios}.ts',
    'plugins/*.js',
    'targets/*/*.config.js',
  ],
  playwright: { config: ['playwright*.config.ts'] },
  ignore: ['src/api/generated/**'],
  ignoreBinaries: ['janus', 'poetry'],
  // jest.config.js takes this transformer from jest-expo's preset.
  ignoreDependencies: ['babel-jest'],
};

export default config;
