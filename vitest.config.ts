import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{packages/core,dev/fake-server,scripts}/**/*.test.ts',
      'apps/mobile/test/native/**/*.test.ts',
    ],
  },
});
