import { defineConfig } from 'orval';

export default defineConfig({
  catkin: {
    input: 'apps/server/openapi.yaml',
    output: {
      client: 'zod',
      mode: 'single',
      target: 'apps/mobile/src/api/generated/operations.ts',
      schemas: { path: 'apps/mobile/src/api/generated/schemas', type: 'zod' },
      clean: true,
      formatter: 'prettier',
      override: {
        zod: { generateReusableSchemas: true, dateTimeOptions: { offset: true } },
      },
    },
  },
});
