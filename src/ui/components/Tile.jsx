import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH } from '../stylesheets/theme';
import Touch from './Touch';
import Type from './Type';

/** A word to tap. A `taken` one leaves its hollow, so that the others stay put. */
const Tile = ({ word, language, label = word, taken, value, onPress }) => {
  const text = (
    <Type
      variant="strong"
      color={taken ? colors.clear : colors.ink}
      language={language}
      style={taken && styles.hidden}
    >
      {word}
    </Type>
  );
  return taken ? (
    <View aria-hidden style={[styles.tile, styles.hollow]}>
      {text}
    </View>
  ) : (
    <Touch label={label} onPress={() => onPress(value)} style={styles.tile}>
      {text}
    </Touch>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: TOUCH,
    minHeight: 46,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.white,
    borderRadius: radius.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.tileEdge,
  },
  hollow: { backgroundColor: colors.frost, borderBottomColor: colors.clear },
  hidden: { opacity: 0 },
});

export default memo(Tile);
