import {useEffect, useState} from 'react';

/** Longer than a slow double tap, and than it takes to stop a thumb that is on its way. */
const SETTLE_MS = 700;

/**
 * False at first, and for a moment after `shown` changes. A tap in that moment
 * was aimed at what was there before.
 */
export function useSteady(shown: string): boolean {
  const [latest, setLatest] = useState({shown, steady: false});
  if (latest.shown !== shown) {
    setLatest({shown, steady: false});
  }
  useEffect(() => {
    const timer = setTimeout(() => setLatest({shown, steady: true}), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return latest.steady;
}
