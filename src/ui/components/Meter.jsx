import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../stylesheets/theme';
import Glide from './Glide';

/** A progress bar. Without a label it is decoration for the text beside it. */
const Meter = ({ value, max, color = colors.gold, label, style }) => {
  const shown = Math.min(value, max);
  const meaning = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': max,
        'aria-valuenow': shown,
      }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.track, style]} {...meaning}>
      <Glide
        share={shown / max - 1}
        style={[styles.bar, { backgroundColor: color }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.frostStrong,
    overflow: 'hidden',
  },
  bar: { flex: 1, borderRadius: radius.pill },
});

export default Meter;
