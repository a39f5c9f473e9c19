// Runs in the page. A read waits for every write that was begun before it.
const writesDone = () =>
  new Promise(resolve => {
    window.indexedDB.open('lampstep').onsuccess = ({ target: { result } }) => {
      result.transaction('entries').objectStore('entries').count().onsuccess =
        () => resolve(result.close());
    };
  });

/** Reloads the app, though not in the instant between a tap and its write. */
export const restart = async page => {
  await page.evaluate(writesDone);
  await page.reload();
};
