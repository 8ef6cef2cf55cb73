import { defineConfig } from 'vitest/config';

// The phone app's screens are tested by Jest, which has React Native's presets.
export default defineConfig({
  test: {
    include: ['{core,server,preview,scripts,mobile/plugins}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
