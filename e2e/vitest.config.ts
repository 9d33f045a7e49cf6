import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'e2e',
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: {poll: {timeout: 45_000, interval: 150}},
  },
});
