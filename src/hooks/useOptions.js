import { DAILY_GOALS } from '../../rules/inputs.js';
import { LANGUAGES } from '../../rules/languages.js';
import { useWording } from './useWording';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(
  ([code, { name }]) => ({ value: code, title: name, language: code }),
);

export const useGoalOptions = () => {
  const { t } = useWording();
  return DAILY_GOALS.map(goal => ({
    value: goal,
    title: t(`goals.names.${goal}`),
    subtitle: t('goals.perDay', { xp: goal }),
  }));
};
