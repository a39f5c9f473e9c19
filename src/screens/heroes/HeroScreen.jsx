import { StyleSheet, View } from 'react-native';
import { heroProgress } from '../../../rules/heroes.js';
import { lessonPath } from '../../../rules/offers.js';
import { useLearner } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import Button from '../../ui/components/Button';
import Card from '../../ui/components/Card';
import Meter from '../../ui/components/Meter';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';
import LessonRow from '../journey/LessonRow';
import HeroPortrait from './HeroPortrait';

const HeroScreen = ({ navigation, route }) => {
  const { t, passage } = useWording();
  const { catalog } = useServices().library;
  const { learner, time, isPremium } = useLearner();
  const hero = catalog.hero(route.params.heroId);
  const { status, finished } = heroProgress(hero, learner, time);
  const count = hero.lessons.length;
  const needsPremium = hero.premium && !isPremium && status !== 'earned';
  const path = lessonPath(catalog, learner, hero.book).filter(({ lesson }) =>
    hero.lessons.includes(lesson.id),
  );
  const passages = new Map(hero.passages.map(one => [passage(one), one.from]));

  return (
    <Screen title={t(`heroes.${hero.id}.name`)} onBack={navigation.goBack}>
      <View style={[layout.middle, layout.stack]}>
        <HeroPortrait hero={hero} status={status} size={140} />
        <Type variant="heading" centred>
          {t(`heroes.${hero.id}.epithet`)}
        </Type>
      </View>
      <Card>
        <Type variant="strong">{t(`hero.status.${status}`)}</Type>
        <Meter value={finished} max={count} />
        <Type variant="small" color={colors.muted}>
          {t('hero.progress', { finished, count })}
        </Type>
        {needsPremium && (
          <Button
            tone="gold"
            icon="crown"
            compact
            label={t('hero.premium')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Card>
      <Type>{t(`heroes.${hero.id}.story`)}</Type>
      <View style={styles.passages}>
        {[...passages].map(([label, ref]) => (
          <Button
            key={label}
            tone="frosted"
            compact
            icon="book-open-variant"
            label={label}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'bible', params: { ref } })
            }
          />
        ))}
      </View>
      <Type variant="heading" role="heading">
        {t('hero.lessons')}
      </Type>
      {path.map(place => (
        <LessonRow key={place.lesson.id} {...place} />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  passages: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default HeroScreen;
