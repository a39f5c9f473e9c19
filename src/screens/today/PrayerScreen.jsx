import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Scripture from '../../games/Scripture';
import { useAction } from '../../hooks/useAction';
import { usePrayer } from '../../hooks/useContent';
import { useAccount, useServices } from '../../hooks/useServices';
import { haptics } from '../../services/haptics';
import Button from '../../ui/components/Button';
import Icon from '../../ui/components/Icon';
import Pending from '../../ui/components/Pending';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius } from '../../ui/stylesheets/theme';
import { useBadgeNotice } from '../badges/useBadgeNotice';

const PrayerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { clock, notice } = useServices();
  const { record, save } = useAccount();
  const tellOfBadge = useBadgeNotice();
  // Midnight does not swap the prayer that someone is praying.
  const [date] = useState(clock.today);
  const { value: prayer, ...loading } = usePrayer(date);

  const amen = useAction(async () => {
    const { xp, rewards } = record('prayerDone');
    haptics.success();
    if (await save()) {
      if (xp > 0 && !rewards.some(({ type }) => type === 'dailySet')) {
        notice.set({ key: 'common.xpGained', values: { xp } });
      }
      tellOfBadge(rewards);
      navigation.goBack();
    }
  });

  const prompt = prayer && t(`prayers.${prayer.index}.prompt`);
  return (
    <Screen
      title={t('prayer.title')}
      onBack={navigation.goBack}
      footer={prayer && <Button label={t('prayer.amen')} onPress={amen.run} />}
    >
      {prayer ? (
        <View style={[layout.stack, styles.prayer]}>
          <View style={[layout.middle, styles.halo]}>
            <Icon name="hands-pray" size={48} />
          </View>
          <Type variant="title" role="heading" centred>
            {t(`prayers.${prayer.index}.title`)}
          </Type>
          <Type centred>{prompt}</Type>
          <Scripture verse={prayer.verse} lead={prompt} />
          <Type variant="small" color={colors.muted} centred>
            {t('prayer.takeYourTime')}
          </Type>
        </View>
      ) : (
        <Pending {...loading} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  prayer: { flexGrow: 1, justifyContent: 'center' },
  halo: {
    width: 104,
    height: 104,
    alignSelf: 'center',
    borderRadius: radius.pill,
    borderWidth: 10,
    borderColor: colors.frostStrong,
    backgroundColor: colors.teal,
  },
});

export default PrayerScreen;
