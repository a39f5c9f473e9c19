import { useNavigation } from '@react-navigation/native';
import { isBookOpen } from '../../rules/premium.js';
import { useSummary } from './useLearner';
import { useAccount } from './useServices';

/** Gives a function that plays a lesson, or offers Premium if its book is locked. */
export const useOpenLesson = () => {
  const navigation = useNavigation();
  const { runs } = useAccount();
  const isPremium = useSummary('isPremium');
  return lesson =>
    isBookOpen(lesson.book, isPremium) || runs.isUnderWay(lesson.id)
      ? navigation.navigate('Run', { slot: lesson.id })
      : navigation.navigate('Paywall');
};
