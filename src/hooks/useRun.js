import { useCallback } from 'react';
import { useStepLoader } from './useContent';
import { useLoaded } from './useLoaded';
import { useAccount } from './useServices';

/** Begins or resumes a run, with every step loaded so that none is waited for. */
export const useRun = slot => {
  const { runs } = useAccount();
  const loadStep = useStepLoader();
  return useLoaded(
    useCallback(async () => {
      const run = runs.open(slot);
      const contents = await Promise.all(run.steps.map(loadStep));
      return { ...run, contentOf: step => contents[run.steps.indexOf(step)] };
    }, [runs, slot, loadStep]),
  );
};
