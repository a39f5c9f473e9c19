import { useCallback } from 'react';
import { loadPrayer, loadScene, loadStep } from '../services/lessonContent';
import { useProfile } from './useLearner';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';

/** Gives a function that loads a step in the learner's language and Bible. */
export const useStepLoader = () => {
  const { library } = useServices();
  const language = useProfile('language');
  const translation = useProfile('translation');
  return useCallback(
    step => loadStep(library, { language, translation }, step),
    [library, language, translation],
  );
};

/** A verse card's words and picture, once they have loaded. */
export const useCard = card => {
  const load = useStepLoader();
  return useLoaded(useCallback(() => load(card), [load, card])).value;
};

const COVER = 'gen-rainbow-3';

export const useCoverScene = () => {
  const { library } = useServices();
  return useLoaded(
    useCallback(
      () => loadScene(library, library.catalog.card(COVER)),
      [library],
    ),
  ).value;
};

export const usePrayer = date => {
  const { library } = useServices();
  const translation = useProfile('translation');
  return useLoaded(
    useCallback(
      () => loadPrayer(library, translation, date),
      [library, translation, date],
    ),
  );
};
