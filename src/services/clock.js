import { localDate } from '../../rules/dates.js';

/** The phone's clock, corrected by the server's. */
export const openClock = async storedOffset => {
  let offset = (await storedOffset.read()) ?? 0;

  const now = () => Date.now() + offset;
  const utcOffset = () => 0 - new Date(now()).getTimezoneOffset();

  return {
    now,
    utcOffset,
    today: () => localDate(now(), utcOffset()),

    /**
     * The server read its clock between the sending and now. Moving no further
     * than that demands keeps a slow or suspended reply from skewing a good clock.
     */
    correct: (serverTime, sentAt) => {
      const least = serverTime - Date.now();
      const most = serverTime - sentAt;
      const corrected = Math.min(Math.max(offset, least), most);
      if (corrected !== offset) {
        offset = corrected;
        storedOffset.keep(offset);
      }
    },
  };
};
