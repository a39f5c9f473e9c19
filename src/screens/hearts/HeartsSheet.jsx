import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_HEARTS } from '../../../rules/hearts.js';
import { useHeartTimer } from '../../hooks/useHeartTimer';
import { useSummary } from '../../hooks/useLearner';
import Button from '../../ui/components/Button';
import Icon from '../../ui/components/Icon';
import Sheet from '../../ui/components/Sheet';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';

const PLACES = [...Array(MAX_HEARTS).keys()];

/** How hearts work, the wait for the next, and the Premium offer. */
const HeartsSheet = ({ onClose, isBlocking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hearts = useSummary('hearts');
  const isPremium = useSummary('isPremium');
  const timer = useHeartTimer();

  // It steps aside for the paywall, and is back if nothing was bought.
  if (!useIsFocused()) {
    return null;
  }

  const offer = (
    <>
      <Button
        tone="gold"
        icon="crown"
        label={t('hearts.offer')}
        onPress={() => navigation.navigate('Paywall')}
      />
      {isBlocking && (
        <Button tone="quiet" label={t('hearts.wait')} onPress={onClose} />
      )}
    </>
  );

  return (
    <Sheet
      title={t(hearts === 0 ? 'hearts.none' : 'hearts.title')}
      onClose={onClose}
      footer={!isPremium && offer}
    >
      <View style={[layout.row, layout.middle]}>
        {PLACES.map(place => (
          <Icon
            key={place}
            name={place < hearts ? 'heart' : 'heart-outline'}
            size={40}
            color={colors.coral}
          />
        ))}
      </View>
      {hearts < MAX_HEARTS && (
        <View accessible role="timer">
          <Type color={colors.muted} centred>
            {t('hearts.next')}
          </Type>
          <Type variant="display" centred style={styles.timer}>
            {timer}
          </Type>
        </View>
      )}
      <Type centred>{t(isPremium ? 'hearts.premium' : 'hearts.rule')}</Type>
      {isBlocking && (
        <Type variant="small" color={colors.muted} centred>
          {t('hearts.placeKept')}
        </Type>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});

export default HeartsSheet;
