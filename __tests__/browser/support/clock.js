/** A Wednesday noon, so that no test meets a midnight that it did not ask for. */
export const START = Date.parse('2027-02-10T12:00:00Z');

const realNow = Date.now;

// Runs in the page.
const shiftDate = shift => {
  window.realNow ??= Date.now;
  Date.now = () => window.realNow() + shift;
};

/** The server's and the page's clocks. Both keep running after they are set. */
export const openClock = async (context, site) => {
  let script = null;

  const shiftServer = shift => {
    Date.now = () => realNow() + shift;
  };

  const shiftPage = async shift => {
    await script?.dispose();
    script = await context.addInitScript(shiftDate, shift);
    await Promise.all(
      context.pages().map(page => page.evaluate(shiftDate, shift)),
    );
  };

  const shiftTo = time => new Date(time).getTime() - realNow();

  // The app corrects its clock by every reply, so none may fall between the two.
  const set = time =>
    site.holdDuring(async () => {
      const shift = shiftTo(time);
      await shiftPage(shift);
      shiftServer(shift);
    });

  await set(START);
  return {
    set,
    advance: span => set(Date.now() + span),
    setPage: time => shiftPage(shiftTo(time)),
    setServer: time => shiftServer(shiftTo(time)),
    restore: () => {
      Date.now = realNow;
    },
  };
};
