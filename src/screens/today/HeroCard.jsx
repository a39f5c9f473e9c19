import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { offerHero } from '../../../rules/offers.js';
import { useLearner } from '../../hooks/useLearner';
import { useAccount, useServices } from '../../hooks/useServices';
import RowCard from '../../ui/components/RowCard';
import { TOUCH } from '../../ui/stylesheets/theme';
import HeroPortrait from '../heroes/HeroPortrait';

const HeroCard = ({ isDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record } = useAccount();
  const { catalog } = useServices().library;
  const { learner, time } = useLearner();
  const { hero, status, finished } = offerHero(catalog, learner, time);
  const total = hero.lessons.length;
  const progress = t('hero.progress', { finished, count: total });

  const open = () => {
    navigation.navigate('Hero', { heroId: hero.id });
    if (!isDone) {
      record('heroViewed');
    }
  };

  return (
    <RowCard
      leading={<HeroPortrait hero={hero} status={status} size={TOUCH} />}
      title={t(finished < total ? 'today.nextHero' : 'today.yourHero', {
        name: t(`heroes.${hero.id}.name`),
      })}
      subtitle={isDone ? t('today.heroSeen', { progress }) : progress}
      status={isDone ? 'done' : 'open'}
      onPress={open}
    />
  );
};

export default HeroCard;
