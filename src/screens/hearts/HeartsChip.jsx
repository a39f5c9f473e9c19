import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_HEARTS } from '../../../rules/hearts.js';
import { useHeartTimer } from '../../hooks/useHeartTimer';
import { useSummary } from '../../hooks/useLearner';
import { useWording } from '../../hooks/useWording';
import Chip from '../../ui/components/Chip';
import { colors, space } from '../../ui/stylesheets/theme';
import HeartsSheet from './HeartsSheet';

const UNLIMITED = '∞';

const TimedChip = props => <Chip {...props} detail={useHeartTimer()} />;

/** The hearts and their timer. A `bare` one shows the timer only at none. */
const HeartsChip = ({ bare }) => {
  const { t, number } = useWording();
  const hearts = useSummary('hearts');
  const isPremium = useSummary('isPremium');
  const [isOpen, setOpen] = useState(false);
  const Shown = hearts < (bare ? 1 : MAX_HEARTS) ? TimedChip : Chip;
  return (
    <>
      <Shown
        icon="heart"
        color={colors.coral}
        value={isPremium ? UNLIMITED : number(hearts)}
        label={
          isPremium
            ? t('hearts.unlimited')
            : t('hearts.count', { count: hearts })
        }
        onPress={() => setOpen(true)}
        style={bare && styles.bare}
      />
      {isOpen && <HeartsSheet onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  bare: {
    backgroundColor: colors.clear,
    borderWidth: 0,
    paddingRight: space.xs,
  },
});

export default HeartsChip;
