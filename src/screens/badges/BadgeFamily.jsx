import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../ui/components/Card';
import Medal from '../../ui/components/Medal';
import Meter from '../../ui/components/Meter';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';
import { useBadgeWords } from './useBadgeWords';

/** A family's medals, under the progress toward the next one. */
const BadgeFamily = ({ standings, onPick }) => {
  const { t } = useTranslation();
  const wordsOf = useBadgeWords();
  const next =
    standings.find(({ isEarned }) => !isEarned) ??
    standings[standings.length - 1];
  const { family, goal } = wordsOf(next.badge);

  const progressOf = ({ badge, value, isEarned }) =>
    isEarned
      ? t('badges.earned')
      : t('common.fraction', { value, max: badge.threshold });

  return (
    <Card>
      <View style={layout.tight}>
        <View style={layout.spread}>
          <Type variant="strong" style={layout.shrink}>
            {family}
          </Type>
          <Type variant="small" color={colors.muted}>
            {progressOf(next)}
          </Type>
        </View>
        <Type variant="small" color={colors.muted}>
          {goal}
        </Type>
        <Meter value={next.value} max={next.badge.threshold} />
      </View>
      <View style={styles.medals}>
        {standings.map(standing => {
          const { badge, isEarned } = standing;
          const words = wordsOf(badge);
          return (
            <Touch
              key={badge.id}
              label={[words.name, words.goal, progressOf(standing)].join('\n')}
              onPress={() => onPick(standing)}
            >
              <Medal badge={badge} isEarned={isEarned} size={50} />
            </Touch>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  medals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default BadgeFamily;
