import { useRef, useState } from 'react';
import { useWording } from './useWording';

/** Runs an async action one at a time, and words its failure. */
export const useAction = action => {
  const wording = useWording();
  const isRunning = useRef(false);
  const [state, setState] = useState({ busy: false });

  const run = async (...input) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ busy: true });
    try {
      await action(...input);
      setState({ busy: false });
    } catch (failure) {
      setState({ busy: false, failure });
    } finally {
      isRunning.current = false;
    }
  };

  return {
    run,
    busy: state.busy,
    error: state.failure && wording.error(state.failure),
  };
};
