import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Type from '../../ui/components/Type';
import { colors, radius, space } from '../../ui/stylesheets/theme';
import { TEXT_SIZES } from './textSizes';
import { useRowWindow } from './useRowWindow';
import VerseRow from './VerseRow';

/** A chapter on its paper. `onReach` is told the reference being read. */
const ChapterPage = ({
  page,
  language,
  textSize,
  selected,
  onSelect,
  onReach,
}) => {
  const wording = useWording();
  const { rows, start } = page;
  const { content, reach, isDrawn, hold, scrollProps } = useRowWindow(
    rows,
    start,
    textSize,
    onReach,
  );

  const choose = useCallback(
    (index, isWanted) => {
      reach(index);
      onSelect(isWanted ? rows[index] : null);
    },
    [reach, onSelect, rows],
  );

  return (
    <View style={styles.paper}>
      <ScrollView {...scrollProps}>
        <View ref={content} collapsable={false} style={styles.content}>
          {isDrawn(0) && (
            <Type
              variant="title"
              role="heading"
              color={colors.ink}
              style={styles.heading}
            >
              {wording.chapter(page)}
            </Type>
          )}
          {rows.map(
            (row, index) =>
              isDrawn(index) && (
                <VerseRow
                  key={row.verse}
                  row={row}
                  index={index}
                  language={language}
                  size={TEXT_SIZES[textSize]}
                  isSelected={row === selected}
                  onChoose={choose}
                  onNode={hold}
                />
              ),
          )}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  content: { paddingBottom: space.lg },
  heading: { padding: space.lg, paddingBottom: space.sm },
});

export default ChapterPage;
