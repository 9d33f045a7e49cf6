import isEqual from 'lodash/isEqual';
import type {AppStore, RootState} from '.';

/** Calls `onChange` now, and whenever what `read` gives has changed in value. Needs no screen. */
export function watch<Value>(
  store: AppStore,
  read: (state: RootState) => Value,
  onChange: (value: Value, before: Value | undefined) => void,
): () => void {
  let last = read(store.getState());
  const unsubscribe = store.subscribe(() => {
    const before = last;
    last = read(store.getState());
    if (!isEqual(last, before)) {
      onChange(last, before);
    }
  });
  onChange(last, undefined);
  return unsubscribe;
}
