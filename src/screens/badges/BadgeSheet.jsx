import { StyleSheet, View } from 'react-native';
import { useShareCard } from '../../hooks/useShareCard';
import { useWording } from '../../hooks/useWording';
import Button from '../../ui/components/Button';
import Hint from '../../ui/components/Hint';
import Medal from '../../ui/components/Medal';
import Meter from '../../ui/components/Meter';
import Problem from '../../ui/components/Problem';
import Sheet from '../../ui/components/Sheet';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';
import { useBadgeWords } from './useBadgeWords';

const BadgeSheet = ({ standing, onClose }) => {
  const { t, day } = useWording();
  const { badge, value, isEarned, awardedAt } = standing;
  const { name, goal } = useBadgeWords()(badge);
  const { ref, share, busy, error } = useShareCard();
  const earned = awardedAt
    ? t('badges.earnedOn', { date: day(awardedAt) })
    : t('badges.earned');

  return (
    <Sheet
      title={t(`badges.kinds.${badge.kind}`)}
      onClose={onClose}
      footer={
        isEarned && (
          <Button
            icon="share-variant"
            label={t('badges.share')}
            busy={busy}
            onPress={() => share(t('badges.shareText', { name }))}
          />
        )
      }
    >
      <View ref={ref} collapsable={false} style={[layout.middle, styles.card]}>
        <Medal badge={badge} isEarned={isEarned} size={132} />
        <Type variant="title" centred>
          {name}
        </Type>
        <Type centred>{goal}</Type>
        <Type variant="smallStrong" color={colors.gold} centred>
          {isEarned
            ? earned
            : t('common.fraction', { value, max: badge.threshold })}
        </Type>
      </View>
      {!isEarned && <Meter value={value} max={badge.threshold} />}
      {badge.kind === 'club' && (
        <Hint icon="account-group" message={t('badges.clubNote')} />
      )}
      <Problem message={error} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, backgroundColor: colors.skyTop },
});

export default BadgeSheet;
