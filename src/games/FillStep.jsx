import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { shuffled } from '../../rules/random.js';
import Tile from '../ui/components/Tile';
import Type from '../ui/components/Type';
import { layout } from '../ui/stylesheets/layout';
import { colors, radius, space } from '../ui/stylesheets/theme';
import Prompt from './Prompt';
import { useSourceNote } from './useSourceNote';
import WordBank from './WordBank';

const BLANK = '______';

export const marking = {
  isReady: (_content, value) => value !== undefined,
  isRight: ({ exercise }, value) => value === exercise.answer,
  solution: ({ exercise }) => exercise.answer,
};

const FillStep = ({ content, seed, value, onChange }) => {
  const { t } = useTranslation();
  const { before, answer, after, distractors } = content.exercise;
  const language = content.exerciseLanguage;
  // Only Scripture goes on paper; a story line must never look like it.
  const isVerse = Boolean(content.exerciseEdition);
  const words = useMemo(
    () => shuffled([answer, ...distractors], seed),
    [answer, distractors, seed],
  );

  return (
    <>
      <Prompt
        scene={content.scene}
        title={t('lesson.fillTitle')}
        note={useSourceNote(content)}
        roomNeeded={640}
      />
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={`${before}${value ?? t('lesson.blank')}${after}`}
        style={[styles.text, isVerse ? styles.paper : layout.frosted]}
      >
        <Type
          variant={isVerse ? 'scripture' : 'body'}
          color={isVerse ? colors.ink : colors.white}
          language={language}
        >
          {before}
          <Text style={styles.blank}>{value ?? BLANK}</Text>
          {after}
        </Type>
      </View>
      <WordBank>
        {words.map(word => (
          <Tile
            key={word}
            word={word}
            language={language}
            taken={word === value}
            value={word}
            onPress={onChange}
          />
        ))}
      </WordBank>
    </>
  );
};

const styles = StyleSheet.create({
  text: { padding: space.lg, borderRadius: radius.lg },
  paper: { backgroundColor: colors.paper },
  blank: { color: colors.ink, backgroundColor: colors.goldPale },
});

export default FillStep;
