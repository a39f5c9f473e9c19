import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { heroProgress } from '../../../rules/heroes.js';
import { useLearner } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import ListScreen from '../../ui/components/ListScreen';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { space } from '../../ui/stylesheets/theme';
import HeroPortrait from './HeroPortrait';

const COLUMNS = 3;
const PORTRAIT = 88;
const LEAST_ROW_HEIGHT = PORTRAIT + 40;

const HeroesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { catalog } = useServices().library;
  const { learner, time } = useLearner();
  const { height } = useWindowDimensions();
  const heroes = catalog.heroes.map(hero => heroProgress(hero, learner, time));

  const renderHero = ({ item: { hero, status } }) => {
    const name = t(`heroes.${hero.id}.name`);
    return (
      <Touch
        label={t(`hero.tile.${status}`, { name })}
        onPress={() => navigation.navigate('Hero', { heroId: hero.id })}
        style={styles.hero}
      >
        <HeroPortrait hero={hero} status={status} size={PORTRAIT} />
        <Type variant="smallStrong" centred style={styles.name}>
          {name}
        </Type>
      </Touch>
    );
  };

  return (
    <ListScreen
      title={t('hero.title')}
      subtitle={t('hero.collected', {
        value: heroes.filter(({ status }) => status === 'earned').length,
        max: heroes.length,
      })}
      onBack={navigation.goBack}
      data={heroes}
      numColumns={COLUMNS}
      initialNumToRender={Math.floor(height / LEAST_ROW_HEIGHT)}
      keyExtractor={({ hero }) => hero.id}
      renderItem={renderHero}
    />
  );
};

const styles = StyleSheet.create({
  hero: {
    width: `${100 / COLUMNS}%`,
    alignItems: 'center',
    gap: space.xs,
    padding: 2,
  },
  name: { alignSelf: 'stretch' },
});

export default HeroesScreen;
