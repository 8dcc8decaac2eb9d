import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  logs: { file: false, level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    // One instance per server, so that a token cannot reach another server through shared state.
    {
      name: '@hey-api/sdk',
      auth: false,
      client: false,
      operations: { strategy: 'single', containerName: 'Api' },
    },
  ],
});
