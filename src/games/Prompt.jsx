import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Picture from '../ui/components/Picture';
import Type from '../ui/components/Type';
import { colors } from '../ui/stylesheets/theme';

// On a shorter phone the picture would push the answers out of sight.
const ROOM_FOR_PICTURE = 780;

/** The head of a question: its card's picture, what is asked, and a note. */
const Prompt = ({ scene, title, note }) => {
  const { height, fontScale } = useWindowDimensions();
  return (
    <>
      {height / fontScale >= ROOM_FOR_PICTURE && (
        <Picture scene={scene} style={styles.picture} />
      )}
      <Type variant="heading" role="heading">
        {title}
      </Type>
      {note ? (
        <Type variant="small" color={colors.muted}>
          {note}
        </Type>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.3 },
});

export default memo(Prompt);
