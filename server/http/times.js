/** A stored time as the API gives it. No time stays null. */
export const isoTime = time =>
  time === null ? null : new Date(time).toISOString();
