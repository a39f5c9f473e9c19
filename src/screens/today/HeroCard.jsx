import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { nextFreeBadge } from '../../../rules/badges.js';
import { offerHero } from '../../../rules/offers.js';
import { useLearner } from '../../hooks/useLearner';
import { useAccount, useServices } from '../../hooks/useServices';
import RowCard from '../../ui/components/RowCard';
import { TOUCH } from '../../ui/stylesheets/theme';
import { useBadgeNotice } from '../badges/useBadgeNotice';
import { useBadgeWords } from '../badges/useBadgeWords';
import HeroPortrait from '../heroes/HeroPortrait';

const HeroCard = ({ isDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record } = useAccount();
  const { catalog } = useServices().library;
  const { learner, time, isPremium } = useLearner();
  const tellOfBadge = useBadgeNotice();
  const wordsOf = useBadgeWords();
  const { hero, status, finished } = offerHero(catalog, learner, time);
  const total = hero.lessons.length;
  const progress = t('hero.progress', { finished, count: total });

  // A learner whose next hero waits in Premium still has something to reach for.
  const reach = hero.premium && !isPremium && nextFreeBadge(catalog, learner);
  const note =
    reach &&
    t('today.nextBadge', {
      name: wordsOf(reach.badge).name,
      progress: t('common.fraction', {
        value: reach.value,
        max: reach.badge.threshold,
      }),
    });

  const open = () => {
    navigation.navigate('Hero', { heroId: hero.id });
    if (!isDone) {
      tellOfBadge(record('heroViewed').rewards);
    }
  };

  return (
    <RowCard
      leading={<HeroPortrait hero={hero} status={status} size={TOUCH} />}
      title={t(status === 'earned' ? 'today.yourHero' : 'today.nextHero', {
        name: t(`heroes.${hero.id}.name`),
      })}
      subtitle={isDone ? t('today.heroSeen', { progress }) : progress}
      note={note}
      status={isDone ? 'done' : 'open'}
      onPress={open}
    />
  );
};

export default HeroCard;
