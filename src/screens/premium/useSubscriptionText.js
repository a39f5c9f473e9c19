import { useLearner } from '../../hooks/useLearner';
import { useAccount } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';

/** The state of the learner's subscription, in a sentence. */
export const useSubscriptionText = () => {
  const { t, day } = useWording();
  const { billing } = useAccount();
  // Renders again when the subscription changes.
  useLearner();
  const subscription = billing.current();
  if (!subscription) {
    return t('premium.status.none');
  }
  return t(`premium.status.${subscription.status}`, {
    date: day(subscription.expiresAt),
  });
};
