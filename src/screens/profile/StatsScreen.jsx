import { View } from 'react-native';
import { weeklyStats } from '../../../rules/stats.js';
import { useLearner } from '../../hooks/useLearner';
import { useWording } from '../../hooks/useWording';
import BarChart from '../../ui/components/BarChart';
import Button from '../../ui/components/Button';
import Card from '../../ui/components/Card';
import Icon from '../../ui/components/Icon';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';

const CHARTS = {
  xp: { color: colors.gold, format: 'common.number' },
  accuracy: {
    color: colors.green,
    format: 'common.percent',
    note: 'stats.accuracyNote',
    max: 100,
  },
  minutes: {
    color: colors.orange,
    format: 'common.number',
    note: 'stats.minutesNote',
  },
};

const NO_VALUE = '–';

const Chart = ({ name, weeks }) => {
  const { t, date } = useWording();
  const { color, format, note, max } = CHARTS[name];
  const bars = weeks.map(({ monday, [name]: value }) => {
    const text = value === null ? null : t(format, { value });
    return {
      value: value ?? 0,
      text: text ?? NO_VALUE,
      name: date(monday, { month: 'numeric', day: 'numeric' }),
      label: t('stats.week', {
        date: date(monday, { month: 'long', day: 'numeric' }),
        value: text ?? t('stats.noQuiz'),
      }),
    };
  });
  return (
    <Card>
      <View>
        <Type variant="strong" role="heading">
          {t(`stats.${name}`)}
        </Type>
        {note && (
          <Type variant="small" color={colors.muted}>
            {t(note)}
          </Type>
        )}
      </View>
      <BarChart bars={bars} color={color} max={max} />
    </Card>
  );
};

const StatsScreen = ({ navigation }) => {
  const { t } = useWording();
  const { learner, today, isPremium } = useLearner();
  const weeks = weeklyStats(learner, today);
  return (
    <Screen title={t('stats.title')} onBack={navigation.goBack}>
      {isPremium ? (
        Object.keys(CHARTS).map(name => (
          <Chart key={name} name={name} weeks={weeks} />
        ))
      ) : (
        <View style={layout.centred}>
          <Icon name="chart-bar" size={72} color={colors.gold} />
          <Type centred>{t('stats.locked')}</Type>
          <Button
            tone="gold"
            icon="crown"
            label={t('premium.buy')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </View>
      )}
    </Screen>
  );
};

export default StatsScreen;
