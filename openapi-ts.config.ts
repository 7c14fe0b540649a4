import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: './src/services/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
    { name: '@hey-api/client-axios', throwOnError: true },
  ],
});
