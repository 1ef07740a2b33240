import { defineConfig } from 'orval';

export default defineConfig({
  catkin: {
    input: 'apps/server/openapi.yaml',
    output: {
      client: 'zod',
      mode: 'single',
      target: 'apps/mobile/src/api/generated/schemas.ts',
      formatter: 'prettier',
      override: {
        zod: { generateReusableSchemas: true, dateTimeOptions: { offset: true } },
      },
    },
  },
});
