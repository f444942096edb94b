import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Everything that runs in Node. The app's own tests run under jest-expo's phone presets.
export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('frontend/', import.meta.url)) } },
  test: {
    include: ['{domain,backend,simulator}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
