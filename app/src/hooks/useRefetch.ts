import {useState} from 'react';

/** A refetch that the user asked for, and whether it is still running. */
export function useRefetch(refetch: (() => unknown) | undefined) {
  const [running, setRunning] = useState(false);
  async function start() {
    setRunning(true);
    await refetch?.();
    setRunning(false);
  }
  return [running, start] as const;
}
