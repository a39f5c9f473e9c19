import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { MULTIPLIER, XP } from '../../../rules/xp.js';
import { useAccount, useObserved, useServices } from '../../hooks/useServices';
import { haptics } from '../../services/haptics';
import Portrait from '../../ui/art/Portrait';
import Fanfare from '../../ui/components/Fanfare';
import Footer from '../../ui/components/Footer';
import Frame from '../../ui/components/Frame';
import Scroll from '../../ui/components/Scroll';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import ContinueButton from '../lesson/ContinueButton';

const Celebration = ({ reward, onDone }) => {
  const { t } = useTranslation();
  const { type, heroId, isWaiting, level, milestone } = reward;
  const occasion = isWaiting ? 'waitingHero' : type;
  const hero = useServices().library.catalog.hero(heroId);
  const values = {
    level,
    days: milestone,
    name: hero && t(`heroes.${heroId}.name`),
    epithet: hero && t(`heroes.${heroId}.epithet`),
    xp: XP.dailySet,
    multiplier: MULTIPLIER,
  };
  const title = t(`celebrate.${occasion}.title`, values);

  useEffect(() => {
    haptics.success();
  }, [reward]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDone}
    >
      <Frame key={title}>
        <Scroll contentStyle={layout.centred}>
          <Fanfare name={type} size={300}>
            {hero && (
              <Portrait
                portrait={hero.portrait}
                size={170}
                form={isWaiting ? 'plain' : 'gold'}
              />
            )}
          </Fanfare>
          <Type variant="display" role="heading" centred>
            {title}
          </Type>
          <Type color={colors.muted} centred>
            {t(`celebrate.${occasion}.text`, values)}
          </Type>
        </Scroll>
        <Footer>
          <ContinueButton onPress={onDone} />
        </Footer>
      </Frame>
    </Modal>
  );
};

/** Plays the waiting celebrations one by one, once the learner is back at the tabs. */
const Celebrations = () => {
  const { celebrations } = useAccount();
  const reward = useObserved(celebrations.waiting, ([first]) => first);
  return useIsFocused() && reward ? (
    <Celebration reward={reward} onDone={() => celebrations.dismiss(reward)} />
  ) : null;
};

export default Celebrations;
