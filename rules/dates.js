export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** The `YYYY-MM-DD` on the wall at that moment, `utcOffset` minutes east of UTC. */
export const localDate = (time, utcOffset) =>
  new Date(time + utcOffset * MINUTE).toISOString().slice(0, 10);

export const addDays = (date, days) =>
  localDate(Date.parse(date) + days * DAY, 0);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY;

export const dateOfEvent = ({ at, utcOffset }) =>
  localDate(Date.parse(at), utcOffset);

export const CLOCK_TOLERANCE = 5 * MINUTE;

/** Re-dates an event that only a wrong clock could have made. */
export const withPlausibleTime = (event, { accountMadeAt, now }) => {
  const time = Date.parse(event.at);
  const plausible = Math.max(
    accountMadeAt,
    time > now + CLOCK_TOLERANCE ? now : time,
  );
  return { ...event, at: new Date(plausible).toISOString() };
};
