import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '../../../rules/xp.js';
import Meter from '../../ui/components/Meter';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';

const XpMeter = ({ title, value, max, color }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, layout.tight]}>
      <Type variant="smallStrong">{title}</Type>
      <Meter label={title} value={value} max={max} color={color} />
      <Type variant="small" color={colors.muted}>
        {t('common.xpOf', { value, max })}
      </Type>
    </View>
  );
};

/** The level bar and the daily goal, side by side. */
const XpMeters = ({ learner, day }) => {
  const { t } = useTranslation();
  const { level, earned, span } = levelOf(learner.progress.xp);
  const goal = learner.user.dailyGoal;
  return (
    <View style={styles.meters}>
      <XpMeter title={t('today.level', { level })} value={earned} max={span} />
      <XpMeter
        title={t(day.xp >= goal ? 'goals.reached' : 'goals.title')}
        value={day.xp}
        max={goal}
        color={colors.green}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg },
});

export default XpMeters;
