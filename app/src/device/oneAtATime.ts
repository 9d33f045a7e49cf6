/** Runs each job after the one before it has ended, however that one ended. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (job: () => Promise<void>): Promise<void> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
