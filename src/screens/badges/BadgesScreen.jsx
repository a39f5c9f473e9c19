import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { badgeProgress } from '../../../rules/badges.js';
import { useLearner } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import ListScreen from '../../ui/components/ListScreen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import BadgeFamily from './BadgeFamily';
import BadgeSheet from './BadgeSheet';

const USUAL_FAMILY_HEIGHT = 220;

const BadgesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { catalog } = useServices().library;
  const { height } = useWindowDimensions();
  const all = badgeProgress(catalog, useLearner().learner);
  const firsts = catalog.badges.filter(({ tier }) => tier === 1);
  const [picked, setPicked] = useState(null);

  const renderFamily = ({ item: { kind, ruleType }, index }) => (
    <View style={layout.stack}>
      {kind !== firsts[index - 1]?.kind && (
        <Type variant="strong" role="heading">
          {t(`badges.kinds.${kind}`)}
        </Type>
      )}
      <BadgeFamily
        standings={all.filter(({ badge }) => badge.ruleType === ruleType)}
        onPick={setPicked}
      />
    </View>
  );

  return (
    <>
      <ListScreen
        title={t('badges.title')}
        subtitle={t('badges.collected', {
          value: all.filter(({ isEarned }) => isEarned).length,
          max: all.length,
        })}
        onBack={navigation.goBack}
        data={firsts}
        initialNumToRender={Math.ceil(height / USUAL_FAMILY_HEIGHT)}
        renderItem={renderFamily}
      />
      {picked && (
        <BadgeSheet standing={picked} onClose={() => setPicked(null)} />
      )}
    </>
  );
};

export default BadgesScreen;
