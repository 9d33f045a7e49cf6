/** A mistake that the organiser can mend. Commands print its message alone. */
export class UsageError extends Error {}
