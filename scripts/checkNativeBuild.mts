/** `npm run check:native`: bundles the app for both phones and inspects what the bundles hold. */

import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;

execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    HOSTED_SERVICE_URL: 'https://chat.example.org',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
  },
});

const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  assert(sources.includes('/src/createApp.tsx'), `${platform} source map lacks the app's sources`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${platform} bundle contains development code`,
  );
  const megabyteCount = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB from ${sources.length} modules`);
}
