import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
