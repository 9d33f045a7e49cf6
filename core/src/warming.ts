/** Work that yields whenever it has done a slice short enough to fit between two frames. */
export type Sliced<Result> = Generator<void, Result, void>;

export interface Warmable {
  /** Does one small slice of the preparation. True once none is left. */
  warm(): boolean;
}

export interface Prepared<Result> extends Warmable {
  /** The result, after doing at once whatever is left. */
  get(): Result;
  /** The result, for other sliced work that builds on it. */
  slices(): Sliced<Result>;
}

export function prepare<Result>(work: Sliced<Result>): Prepared<Result> {
  let last: IteratorResult<void, Result> | undefined;
  const advance = () => (last = last?.done ? last : work.next());
  return {
    warm: () => advance().done === true,
    get() {
      for (;;) {
        const step = advance();
        if (step.done) {
          return step.value;
        }
      }
    },
    *slices() {
      for (;;) {
        const step = advance();
        yield;
        if (step.done) {
          return step.value;
        }
      }
    },
  };
}

export function* eachInSlices<Item>(
  items: readonly Item[],
  perSlice: number,
  visit: (item: Item, index: number) => void,
): Sliced<void> {
  for (let start = 0; start < items.length; start += perSlice) {
    items
      .slice(start, start + perSlice)
      .forEach((item, offset) => visit(item, start + offset));
    yield;
  }
}
