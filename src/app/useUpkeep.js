import { useEffect } from 'react';
import { useObserved } from '../hooks/useServices';
import { keepOffline } from '../services/assets';
import { declareLanguage } from '../services/declareLanguage';
import { pathsInUse } from '../services/lessonContent';
import { onWakeUp } from '../services/wakeUps';
import { createObservable } from '../utils/observable';

const NOBODY = createObservable({ user: {} });

/** The work that goes on behind every screen. */
export const useUpkeep = ({ session, translator, library }, account, shown) => {
  const learner = account?.learner ?? NOBODY;
  const language = useObserved(learner, ({ user }) => user.language);
  const translation = useObserved(learner, ({ user }) => user.translation);

  useEffect(() => {
    session.wake();
    return onWakeUp(session.wake);
  }, [session]);

  useEffect(() => declareLanguage(shown), [shown]);

  useEffect(() => {
    if (language) {
      // The account's language may have been chosen on another phone. If its
      // strings cannot be read now, the present ones serve until the next start.
      translator.choose(language).catch(() => {});
      keepOffline(
        pathsInUse(library, { language, translation }),
        library.version,
      );
    }
  }, [translator, library, language, translation]);
};
