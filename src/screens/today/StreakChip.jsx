import { useState } from 'react';
import { useSummary } from '../../hooks/useLearner';
import { useWording } from '../../hooks/useWording';
import Chip from '../../ui/components/Chip';
import Hint from '../../ui/components/Hint';
import Sheet from '../../ui/components/Sheet';
import Type from '../../ui/components/Type';
import { colors } from '../../ui/stylesheets/theme';
import Calendar from './Calendar';

const StreakChip = () => {
  const { t, number } = useWording();
  const count = useSummary('streak');
  const longest = useSummary('longestStreak');
  const [isOpen, setOpen] = useState(false);
  const label = t('streak.count', { count });
  return (
    <>
      <Chip
        icon="fire"
        color={colors.orange}
        value={number(count)}
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Type>{t('streak.rule')}</Type>
          <Calendar weeks={5} />
          <Hint
            icon="trophy"
            color={colors.gold}
            message={t('streak.longest', { count: longest })}
          />
        </Sheet>
      )}
    </>
  );
};

export default StreakChip;
