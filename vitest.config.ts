import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,domain,server,sandbox,tests}/**/*.test.{ts,tsx}'],
    // Generous because a test may start a database on a busy two-core machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
