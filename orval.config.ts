import { defineConfig } from 'orval';

const input = {
  target: './server/api/openapi.yaml',
  filters: { mode: 'exclude' as const, tags: ['operations'] },
};

export default defineConfig({
  client: {
    input,
    output: { client: 'fetch', mode: 'split', target: './src/api/generated/hortai.ts' },
  },
  schemas: {
    input,
    output: {
      client: 'zod',
      target: './src/api/generated/hortai.zod.ts',
      // Every schema is constructed at launch, and the app validates only responses.
      override: {
        zod: {
          generate: { response: true, param: false, query: false, header: false, body: false },
        },
      },
    },
  },
});
