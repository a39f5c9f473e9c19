import { useEffect, useState } from 'react';

/** `{value, failed, retry}` of a memoised async function. */
export const useLoaded = load => {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isWanted = true;
    const settle = outcome =>
      isWanted && setResult({ load, attempt, ...outcome });
    load().then(
      value => settle({ value }),
      () => settle({ failed: true }),
    );
    return () => {
      isWanted = false;
    };
  }, [load, attempt]);

  const isCurrent = result.load === load && result.attempt === attempt;
  return {
    value: isCurrent ? result.value : undefined,
    failed: isCurrent && result.failed,
    retry: () => setAttempt(attempt + 1),
  };
};
