import { useRef } from 'react';
import { shareView } from '../services/share';
import { useAction } from './useAction';

/**
 * Shares a picture of the view that is given `ref`. That view needs a ground of
 * its own, and `collapsable={false}` for Android.
 */
export const useShareCard = () => {
  const ref = useRef(null);
  const { run, busy, error } = useAction(message =>
    shareView(ref.current, message).catch(cause => {
      // A native error has a code, which would pass for one of our own.
      throw new Error('Sharing failed', { cause });
    }),
  );
  return { ref, share: run, busy, error };
};
