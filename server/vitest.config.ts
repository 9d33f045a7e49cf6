import {availableParallelism} from 'node:os';
import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: 'test/support/globalSetup.ts',
    // These tests mostly wait, so even two cores are better used by two files at a time.
    maxWorkers: Math.max(2, Math.min(4, availableParallelism() - 1)),
    sequence: {groupOrder: 1},
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
