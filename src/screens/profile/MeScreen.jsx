import { View } from 'react-native';
import { badgeProgress } from '../../../rules/badges.js';
import { heroProgress } from '../../../rules/heroes.js';
import { levelOf } from '../../../rules/xp.js';
import { useLearner, useSummary } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import Avatar from '../../ui/components/Avatar';
import Emblem from '../../ui/components/Emblem';
import RowCard from '../../ui/components/RowCard';
import Screen from '../../ui/components/Screen';
import Stats from '../../ui/components/Stats';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import { useSubscriptionText } from '../premium/useSubscriptionText';

const MeScreen = ({ navigation }) => {
  const { t, number } = useWording();
  const { catalog } = useServices().library;
  const { learner, time } = useLearner();
  const { user, progress } = learner;
  const heroes = catalog.heroes.map(hero => heroProgress(hero, learner, time));
  const badges = badgeProgress(catalog, learner);
  const stats = [
    {
      icon: 'lightning-bolt',
      color: colors.gold,
      value: number(progress.xp),
      label: t('me.totalXp'),
    },
    {
      icon: 'fire',
      color: colors.orange,
      value: number(useSummary('streak')),
      label: t('streak.label'),
    },
    {
      icon: 'trophy',
      color: colors.green,
      value: number(progress.longestStreak),
      label: t('me.bestStreak'),
    },
  ];

  return (
    <Screen title={t('tabs.me')}>
      <View style={[layout.row, layout.stack]}>
        <Avatar name={user.displayName} size={72} />
        <View style={layout.fill}>
          <Type variant="heading">{user.displayName}</Type>
          <Type color={colors.muted}>
            {t('today.level', { level: levelOf(progress.xp).level })}
          </Type>
        </View>
      </View>
      <Stats stats={stats} />
      <RowCard
        leading={<Emblem icon="shield-star" color={colors.violet} />}
        title={t('hero.title')}
        subtitle={t('hero.collected', {
          value: heroes.filter(({ status }) => status === 'earned').length,
          max: heroes.length,
        })}
        onPress={() => navigation.navigate('Heroes')}
      />
      <RowCard
        leading={<Emblem icon="medal" color={colors.teal} />}
        title={t('badges.title')}
        subtitle={t('badges.collected', {
          value: badges.filter(({ isEarned }) => isEarned).length,
          max: badges.length,
        })}
        onPress={() => navigation.navigate('Badges')}
      />
      <RowCard
        leading={<Emblem icon="chart-bar" color={colors.leaf} />}
        title={t('stats.title')}
        subtitle={t('stats.subtitle')}
        onPress={() => navigation.navigate('Stats')}
      />
      <RowCard
        leading={<Emblem icon="crown" color={colors.amber} />}
        title={t('premium.title')}
        subtitle={useSubscriptionText()}
        onPress={() => navigation.navigate('Paywall')}
      />
      <RowCard
        leading={<Emblem icon="cog" />}
        title={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Screen>
  );
};

export default MeScreen;
