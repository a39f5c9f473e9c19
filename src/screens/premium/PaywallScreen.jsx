import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useLearner } from '../../hooks/useLearner';
import { useLoaded } from '../../hooks/useLoaded';
import { useAccount, useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import Card from '../../ui/components/Card';
import Hint from '../../ui/components/Hint';
import Icon from '../../ui/components/Icon';
import Options from '../../ui/components/Options';
import Problem from '../../ui/components/Problem';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import GrownUpCheck from './GrownUpCheck';
import { useSubscriptionText } from './useSubscriptionText';

const BENEFITS = {
  hearts: 'heart',
  books: 'book-open-page-variant',
  heroes: 'shield-star',
  stats: 'chart-bar',
  badges: 'medal',
};

const PaywallScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { notice } = useServices();
  const { billing } = useAccount();
  const plans = useLoaded(billing.getPlans).value ?? [];
  const [picked, setPicked] = useState(null);
  const [isChecking, setChecking] = useState(false);
  const productId = picked ?? plans[0]?.productId;
  const { isPremium } = useLearner();
  const canBuy = !isPremium || billing.current().status === 'grace';

  const { run, busy, error } = useAction(async obtain => {
    const subscription = await obtain();
    const hasPremium = subscription && subscription.status !== 'expired';
    notice.set({
      key: hasPremium ? 'premium.welcome' : 'premium.nothingFound',
    });
    if (hasPremium && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const buy = () => {
    setChecking(false);
    run(() => billing.purchase(productId));
  };

  const actions = (
    <>
      <Problem message={error} />
      <Button
        tone="gold"
        label={t('premium.buy')}
        busy={busy}
        onPress={() => setChecking(true)}
      />
      <Button
        tone="quiet"
        label={t('premium.restore')}
        onPress={() => run(billing.restore)}
      />
    </>
  );

  return (
    <Screen
      title={t('premium.title')}
      onBack={navigation.goBack}
      footer={canBuy && actions}
    >
      <View style={[layout.middle, layout.tight]}>
        <Icon name="crown" size={40} color={colors.gold} />
        <Type variant="heading" centred>
          {useSubscriptionText()}
        </Type>
      </View>
      <Card>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <View key={name} style={layout.row}>
            <Icon name={icon} color={colors.gold} />
            <Type style={layout.fill}>{t(`premium.benefits.${name}`)}</Type>
          </View>
        ))}
      </Card>
      {canBuy && (
        <>
          <Hint icon="information-outline" message={t('premium.noCharge')} />
          <Options
            label={t('premium.plan')}
            options={plans.map(plan => ({
              value: plan.productId,
              title: t(`premium.plans.${plan.days}`),
            }))}
            value={productId}
            onChange={setPicked}
          />
        </>
      )}
      {isChecking && (
        <GrownUpCheck onPass={buy} onClose={() => setChecking(false)} />
      )}
    </Screen>
  );
};

export default PaywallScreen;
