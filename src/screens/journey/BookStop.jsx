import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../ui/components/Icon';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';
import HeroPortrait from '../heroes/HeroPortrait';
import Road, { STOP_RADIUS } from './Road';

const ICONS = {
  complete: { name: 'check-bold', color: colors.ink },
  open: { name: 'book-open-variant' },
  locked: { name: 'lock' },
};

// Faint landmarks beside the road, taken in turn.
const LANDMARKS = {
  law: ['palm-tree', 'pyramid', 'campfire', 'tent', 'image-filter-hdr'],
  history: ['castle', 'barley', 'crown', 'shield-sword'],
  wisdom: ['weather-windy', 'sheep', 'tree', 'weather-sunset', 'flower-tulip'],
  prophets: ['bugle', 'sprout', 'script-text', 'waves', 'fruit-grapes'],
  gospels: ['star-four-points', 'sail-boat', 'fish', 'fruit-grapes', 'fire'],
  letters: ['feather', 'pillar', 'anchor', 'oil-lamp', 'script-text'],
  revelation: ['white-balance-sunny'],
};

const PORTRAITS_SHOWN = 3;

/** The heroes to show: the one last earned, and the next. */
const featured = heroes => {
  const next = heroes.findIndex(({ status }) => status !== 'earned');
  const first = Math.min(next - 1, heroes.length - PORTRAITS_SHOWN);
  return heroes.slice(Math.max(0, first)).slice(0, PORTRAITS_SHOWN);
};

/** A book on the map, with its name and heroes on the side that has room. */
const BookStop = ({ stop, place, heroes, road, onPress }) => {
  const { t } = useTranslation();
  const { book, section, beginsSection, status, done, total } = stop;
  const { width, height, x } = road;
  const name = t(`books.${book}`);
  const progress = t('journey.lessonsDone', { done, total });
  const isLeft = x < width / 2;
  const edge = (isLeft ? x : width - x) - STOP_RADIUS;
  const landmarks = LANDMARKS[section];
  const aligned = isLeft ? styles.start : styles.end;

  return (
    <View style={{ height }}>
      <Road {...road} status={status} />
      <View
        style={[styles.landmark, isLeft ? styles.farRight : styles.farLeft]}
      >
        <Icon
          name={landmarks[place % landmarks.length]}
          size={64}
          color={colors.frost}
        />
      </View>
      <Touch
        label={t(`journey.book.${status}`, { book: name, progress })}
        onPress={onPress}
        style={[
          styles.stop,
          isLeft ? styles.left : styles.right,
          { paddingLeft: isLeft ? edge : space.lg },
          { paddingRight: isLeft ? space.lg : edge },
        ]}
      >
        <View style={[layout.middle, styles.mark]}>
          <Icon size={30} {...ICONS[status]} />
        </View>
        <View style={[layout.fill, aligned]}>
          {beginsSection && (
            <Type variant="smallStrong" color={colors.gold} style={aligned}>
              {t(`journey.sections.${section}`)}
            </Type>
          )}
          <Type variant="heading" style={aligned}>
            {name}
          </Type>
          <View style={[layout.row, !isLeft && styles.right]}>
            {status !== 'locked' && (
              <Type variant="small" color={colors.muted}>
                {progress}
              </Type>
            )}
            {featured(heroes).map(({ hero, status: heroStatus }) => (
              <HeroPortrait
                key={hero.id}
                hero={hero}
                status={heroStatus}
                size={36}
              />
            ))}
          </View>
        </View>
      </Touch>
    </View>
  );
};

const styles = StyleSheet.create({
  stop: { flex: 1, alignItems: 'center', gap: space.md },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
  start: { alignItems: 'flex-start', textAlign: 'left' },
  end: { alignItems: 'flex-end', textAlign: 'right' },
  landmark: { position: 'absolute', top: 0 },
  farLeft: { left: space.lg },
  farRight: { right: space.lg },
  mark: { width: 2 * STOP_RADIUS },
});

export default BookStop;
