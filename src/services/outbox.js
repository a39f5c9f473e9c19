/**
 * The events that the server has not answered for, in order, in memory and in
 * storage. One that is set aside waits, still stored, without holding up the rest.
 */
export const openOutbox = async (queue, answeredIds) => {
  const stored = await queue.read();
  const answered = new Set(answeredIds);

  let entries = stored.filter(({ event }) => !answered.has(event.id));
  // Answered for, but still in storage until a snapshot that covers them is.
  let leftovers = stored.filter(({ event }) => answered.has(event.id));
  let nextPlace = (stored[stored.length - 1]?.place ?? 0) + 1;
  let writes = Promise.resolve();
  const unsaved = new Set();
  const aside = new Set();

  // Storage work goes one piece at a time, so a removal never overtakes its write.
  const inTurn = work => {
    writes = writes.then(work).then(
      () => true,
      () => false,
    );
    return writes;
  };

  return {
    events: () => entries.map(({ event }) => event),

    head: size =>
      entries
        .filter(({ event }) => !aside.has(event))
        .slice(0, size)
        .map(({ event }) => event),

    add: event => {
      const entry = { place: nextPlace++, event };
      entries.push(entry);
      unsaved.add(entry);
    },

    /** Whether every event is now safe, in storage or with the server. */
    save: () =>
      inTurn(async () => {
        const batch = [...unsaved];
        if (batch.length > 0) {
          await queue.add(batch);
          batch.forEach(entry => unsaved.delete(entry));
        }
      }),

    setAside: event => aside.add(event),
    isRunAside: runId =>
      Boolean(runId) && [...aside].some(event => event.runId === runId),
    recallAside: () => aside.clear(),

    markAnswered: events => {
      const done = new Set(events);
      const gone = entries.filter(({ event }) => done.has(event));
      entries = entries.filter(({ event }) => !done.has(event));
      gone.forEach(entry => unsaved.delete(entry));
      leftovers = [...leftovers, ...gone];
    },

    /** Drops the answered events from storage once `writeMark` has stored their ids. */
    sweep: writeMark => {
      const swept = new Set(leftovers);
      return inTurn(async () => {
        await writeMark([...swept].map(({ event }) => event.id));
        await queue.remove([...swept]);
        leftovers = leftovers.filter(entry => !swept.has(entry));
      });
    },
  };
};
