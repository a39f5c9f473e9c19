import { useEffect, useState } from 'react';

const DOUBLE_TAP = 300;

/**
 * True just after being shown. A button that appears under the finger is held that
 * long, so that the second half of a double tap does not press it.
 */
export const useHeld = () => {
  const [isHeld, setHeld] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setHeld, DOUBLE_TAP, false);
    return () => clearTimeout(timer);
  }, []);
  return isHeld;
};
