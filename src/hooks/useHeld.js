import { useEffect, useState } from 'react';

const DOUBLE_TAP = 300;

/**
 * True just after a button appears, or takes on a new `purpose`, under the finger.
 * It is held that long, so that the second half of a double tap does not press it.
 */
export const useHeld = (purpose = true) => {
  const [released, setReleased] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setReleased, DOUBLE_TAP, purpose);
    return () => clearTimeout(timer);
  }, [purpose]);
  return released !== purpose;
};
