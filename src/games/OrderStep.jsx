import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Tile from '../ui/components/Tile';
import { layout } from '../ui/stylesheets/layout';
import { space } from '../ui/stylesheets/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import Prompt from './Prompt';
import { dealTiles, isInOrder, joinTiles } from './tiles';
import { useSourceNote } from './useSourceNote';
import WordBank from './WordBank';

const NONE = [];

export const marking = {
  isReady: ({ exercise }, value = NONE) =>
    value.length === exercise.tiles.length,
  isRight: ({ exercise }, value) => isInOrder(exercise.tiles, value),
  solution: ({ exercise, exerciseLanguage }) =>
    joinTiles(exercise.tiles, exerciseLanguage),
};

const OrderStep = ({ content, seed, value = NONE, onChange }) => {
  const { t } = useTranslation();
  const { tiles } = content.exercise;
  const language = content.exerciseLanguage;
  const bank = useMemo(() => dealTiles(tiles, seed), [tiles, seed]);
  // The tray is as tall as the bank from the start, so no tile moves under a finger.
  const [bankHeight, setBankHeight] = useState(0);

  const toggle = useCallback(
    tile =>
      onChange((placed = NONE) =>
        placed.includes(tile)
          ? placed.filter(other => other !== tile)
          : [...placed, tile],
      ),
    [onChange],
  );

  useAnnouncement(
    joinTiles(
      value.map(tile => tiles[tile]),
      language,
    ),
  );

  return (
    <>
      <Prompt
        scene={content.scene}
        title={t('lesson.orderTitle')}
        note={useSourceNote(content)}
        roomNeeded={800}
      />
      <View style={[layout.frosted, styles.tray]}>
        <View
          role="group"
          aria-label={t('lesson.yourAnswer')}
          aria-live="polite"
          style={[styles.placed, { minHeight: bankHeight }]}
        >
          {value.map((tile, place) => (
            <Tile
              key={tile}
              word={tiles[tile]}
              label={t('lesson.placedTile', {
                word: tiles[tile],
                place: place + 1,
              })}
              language={language}
              value={tile}
              onPress={toggle}
            />
          ))}
        </View>
      </View>
      <WordBank
        onLayout={event => setBankHeight(event.nativeEvent.layout.height)}
      >
        {bank.map(tile => (
          <Tile
            key={tile}
            word={tiles[tile]}
            language={language}
            taken={value.includes(tile)}
            value={tile}
            onPress={toggle}
          />
        ))}
      </WordBank>
    </>
  );
};

const styles = StyleSheet.create({
  tray: { padding: space.md - 1 },
  placed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: space.sm,
  },
});

export default OrderStep;
