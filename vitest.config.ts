import { defaultExclude, defineConfig } from 'vitest/config';

const project = (name: string, folder: string) => ({
  test: {
    name,
    include: [`${folder}/**/*.test.{ts,tsx}`],
    exclude: [...defaultExclude, '**/*.slow.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('rules', 'rules/src'),
      project('backend', 'backend/src'),
      project('admin', 'admin/src'),
      project('scripts', 'scripts'),
    ],
  },
});
