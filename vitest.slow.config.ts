import { defineConfig } from 'vitest/config';

/** Tests that take minutes or need more than Node, and so are no part of `npm test`. */
export default defineConfig({
  test: { include: ['**/*.slow.test.ts'], testTimeout: 1_800_000, hookTimeout: 900_000, maxWorkers: 2 },
});
