import { useServices } from '../../hooks/useServices';
import { useBadgeWords } from './useBadgeWords';

/** Gives a function that tells of a badge earned away from a finish screen. */
export const useBadgeNotice = () => {
  const { library, notice } = useServices();
  const wordsOf = useBadgeWords();
  return rewards => {
    const reward = rewards.find(({ type }) => type === 'badge');
    if (reward) {
      const { name } = wordsOf(library.catalog.badge(reward.badgeId));
      notice.set({ key: 'badges.new', values: { name } });
    }
  };
};
