/** A value that can be watched, in the shape that useSyncExternalStore takes. */
export const createObservable = initial => {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    set: next => {
      if (next !== value) {
        value = next;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
