import { useTranslation } from 'react-i18next';

const NUMERALS = 'I II III IV V VI VII VIII IX X'.split(' ');

/** Gives a function from a badge to its family's name, its own name and its goal. */
export const useBadgeWords = () => {
  const { t } = useTranslation();
  return ({ ruleType, tier, threshold }) => {
    const family = t(`badges.families.${ruleType}.name`);
    return {
      family,
      name: t('badges.name', { family, tier: NUMERALS[tier - 1] ?? tier }),
      goal: t(`badges.families.${ruleType}.goal`, { count: threshold }),
    };
  };
};
