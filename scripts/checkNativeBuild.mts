/** `npm run check:native`: bundles the app for both phones and inspects what the bundles hold. */

import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;
// Matches the names of the common analytics, crash reporting, attribution and advertising SDKs.
const TRACKING_PACKAGE_PATTERN =
  /analytics|telemetry|tracking|insights|\bads?\b|admob|adjust|amplitude|applovin|appsflyer|bugsnag|datadog|expo-observe|fbsdk|firebase|mixpanel|onesignal|posthog|sentry/;
const PACKAGE_NAME_PATTERN = /(?<=node_modules\/)(@[^/]+\/)?[^/]+/g;
const MAX_BUNDLE_MEGABYTES = 8;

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
  const packageNames = new Set(
    sources.flatMap((source) => source.match(PACKAGE_NAME_PATTERN) ?? []),
  );
  assert.deepEqual(
    [...packageNames].filter((name) => TRACKING_PACKAGE_PATTERN.test(name)),
    [],
    `${platform} bundle contains analytics or advertising code`,
  );
  const megabyteCount = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB from ${sources.length} modules`);
  assert(
    megabyteCount <= MAX_BUNDLE_MEGABYTES,
    `${platform} bundle must be at most ${MAX_BUNDLE_MEGABYTES} MB, got ${megabyteCount} MB`,
  );
}
