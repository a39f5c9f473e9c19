import { useEffect } from 'react';
import { useAccount, useObserved, useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import Toast from '../ui/components/Toast';
import { createObservable } from '../utils/observable';

const NEVER = createObservable(false);

const readingTime = message => 2000 + 60 * message.length;

/** Shows each passing message, and a failure to save for as long as it lasts. */
const Notices = () => {
  const { t, error } = useWording();
  const { notice } = useServices();
  const current = useObserved(notice);
  const hasUnsavedWork = useObserved(useAccount()?.hasUnsavedWork ?? NEVER);
  const passing =
    current && (current.key ? t(current.key, current.values) : error(current));

  useEffect(() => {
    if (passing) {
      const timer = setTimeout(notice.set, readingTime(passing), null);
      return () => clearTimeout(timer);
    }
  }, [notice, current, passing]);

  const message = hasUnsavedWork ? t('errors.not_saved') : passing;
  return message ? <Toast message={message} /> : null;
};

export default Notices;
