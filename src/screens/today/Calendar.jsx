import { StyleSheet, View } from 'react-native';
import {
  EMPTY_DAY,
  isActiveDay,
  isSetComplete,
} from '../../../rules/dailySet.js';
import { addDays } from '../../../rules/dates.js';
import { recordKeys } from '../../../rules/records.js';
import { useLearner } from '../../hooks/useLearner';
import { useWording } from '../../hooks/useWording';
import Icon from '../../ui/components/Icon';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, space } from '../../ui/stylesheets/theme';

const WEEK = [6, 5, 4, 3, 2, 1, 0];

const WEEKDAY = { weekday: 'short' };

const ICONS = { studied: 'fire', fullSet: 'lightning-bolt' };

const kindOf = day => {
  if (isSetComplete(day)) {
    return 'fullSet';
  }
  return isActiveDay(day) ? 'studied' : 'missed';
};

/** The last `weeks` times seven days, ending today. */
const Calendar = ({ weeks }) => {
  const wording = useWording();
  const { learner, today } = useLearner();
  const rows = [...Array(weeks).keys()]
    .reverse()
    .map(week => WEEK.map(day => addDays(today, -7 * week - day)));

  const cell = date => {
    const kind = kindOf(learner.records.get(recordKeys.day(date)) ?? EMPTY_DAY);
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={wording.t(`streak.day.${kind}`, {
          date: wording.date(date, { month: 'long', day: 'numeric' }),
        })}
        style={[
          layout.middle,
          styles.day,
          styles[kind],
          date === today && styles.today,
        ]}
      >
        {ICONS[kind] ? (
          <Icon name={ICONS[kind]} size={20} color={colors.ink} />
        ) : (
          <Type variant="small" maxFontSizeMultiplier={1.2}>
            {Number(date.slice(-2))}
          </Type>
        )}
      </View>
    );
  };

  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {rows[0].map(date => (
          <Type
            key={date}
            variant="small"
            color={colors.muted}
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={layout.fill}
          >
            {wording.date(date, WEEKDAY)}
          </Type>
        ))}
      </View>
      {rows.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(cell)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: { gap: space.sm },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
  day: { width: 36, height: 36, borderRadius: radius.pill },
  missed: { backgroundColor: colors.frost },
  studied: { backgroundColor: colors.orange },
  fullSet: { backgroundColor: colors.gold },
  today: { borderWidth: 2, borderColor: colors.white },
});

export default Calendar;
