import type {Source} from '../src/ui';

/** The loading state of several queries, as one. */
export const allOf = (...sources: Source[]): Source => ({
  error: sources.find(source => source.error)?.error,
  refetch: () => Promise.all(sources.map(source => source.refetch())),
});
