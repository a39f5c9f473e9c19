import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSummary } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { haptics } from '../../services/haptics';
import Fanfare from '../../ui/components/Fanfare';
import Footer from '../../ui/components/Footer';
import Frame from '../../ui/components/Frame';
import Scroll from '../../ui/components/Scroll';
import Stats from '../../ui/components/Stats';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import ContinueButton from './ContinueButton';
import Unlocks from './Unlocks';

const FinishScreen = ({ navigation, route }) => {
  const { t, number } = useWording();
  const { slot, xp, accuracy, rewards } = route.params;
  const lesson = useServices().library.catalog.lesson(slot);
  const stats = [
    {
      icon: 'lightning-bolt',
      color: colors.gold,
      value: t('common.xpGained', { xp }),
      label: t('finish.earned'),
    },
    {
      icon: 'bullseye-arrow',
      color: colors.green,
      value: t('common.percent', { value: accuracy }),
      label: t('finish.accuracy'),
    },
    {
      icon: 'fire',
      color: colors.orange,
      value: number(useSummary('streak')),
      label: t('streak.label'),
    },
  ];

  useEffect(() => {
    haptics.success();
  }, []);

  return (
    <Frame>
      <Scroll contentStyle={styles.content}>
        <View style={layout.middle}>
          <Fanfare name="lesson" size={160} />
          <Type variant="title" role="heading" centred>
            {t(lesson ? 'finish.lesson' : 'finish.quiz')}
          </Type>
          <Type color={colors.muted} centred>
            {t(accuracy === 100 ? 'finish.perfect' : 'finish.persevered')}
          </Type>
        </View>
        <Stats stats={stats} />
        <Unlocks rewards={rewards} />
      </Scroll>
      <Footer>
        <ContinueButton onPress={navigation.goBack} />
      </Footer>
    </Frame>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

export default FinishScreen;
