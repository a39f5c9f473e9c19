import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Picture from '../ui/components/Picture';
import Type from '../ui/components/Type';
import { colors } from '../ui/stylesheets/theme';

/**
 * The head of a question: what is asked, a note, and its card's picture on a phone
 * at least `roomNeeded` tall. On a shorter one it would push the answers out of sight.
 */
const Prompt = ({ scene, title, note, roomNeeded }) => {
  const { height, fontScale } = useWindowDimensions();
  return (
    <>
      {height / fontScale >= roomNeeded && (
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
