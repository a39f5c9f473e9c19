import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { heroProgress } from '../../../rules/heroes.js';
import { journeyOf } from '../../../rules/journey.js';
import { offerLesson } from '../../../rules/offers.js';
import { useLearner } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import ListScreen from '../../ui/components/ListScreen';
import { COLUMN_WIDTH } from '../../ui/stylesheets/theme';
import BookStop from './BookStop';

const ROW_HEIGHT = 148;

// Where each stop lies across the map, so that the road winds unevenly.
const SWAY = [0.2, 0.78, 0.24, 0.82, 0.17, 0.75];

const JourneyScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { catalog } = useServices().library;
  const { learner, time, isPremium } = useLearner();
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, COLUMN_WIDTH);
  const height = Math.round(ROW_HEIGHT * Math.max(1, screen.fontScale));

  const stops = journeyOf(catalog, learner, isPremium);
  const { book: current } = offerLesson(catalog, learner, time);
  const place = stops.findIndex(({ book }) => book === current);
  const xOf = index => stops[index] && width * SWAY[index % SWAY.length];

  const renderStop = ({ item: stop, index }) => (
    <BookStop
      stop={stop}
      place={index}
      heroes={catalog.heroes
        .filter(hero => hero.book === stop.book)
        .map(hero => heroProgress(hero, learner, time))}
      road={{
        width,
        height,
        x: xOf(index),
        fromX: xOf(index - 1),
        toX: xOf(index + 1),
        isReached: stops[index - 1]?.status === 'complete',
      }}
      onPress={() =>
        stop.status === 'locked'
          ? navigation.navigate('Paywall')
          : navigation.navigate('Book', { book: stop.book })
      }
    />
  );

  return (
    <ListScreen
      // Moving on to another book opens the map there.
      key={place}
      title={t('tabs.journey')}
      subtitle={t('journey.summary', {
        section: t(`journey.sections.${stops[place].section}`),
        done: stops.filter(({ status }) => status === 'complete').length,
        total: stops.length,
      })}
      data={stops}
      keyExtractor={({ book }) => book}
      renderItem={renderStop}
      getItemLayout={(_stops, index) => ({
        length: height,
        offset: height * index,
        index,
      })}
      opensAt={Math.max(0, place - 1)}
      initialNumToRender={Math.ceil(screen.height / height)}
      rowsStyle={styles.rows}
    />
  );
};

const styles = StyleSheet.create({
  rows: { gap: 0, paddingHorizontal: 0 },
});

export default JourneyScreen;
