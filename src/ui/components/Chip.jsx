import { StyleSheet } from 'react-native';
import { layout } from '../stylesheets/layout';
import { radius, space } from '../stylesheets/theme';
import Icon from './Icon';
import Touch from './Touch';
import Type from './Type';

/** A small frosted pill: an icon, a value, and perhaps a quieter detail. */
const Chip = ({ icon, color, value, detail, style, ...rest }) => (
  <Touch style={[layout.frosted, styles.chip, style]} {...rest}>
    <Icon name={icon} color={color} size={20} />
    <Type variant="strong" maxFontSizeMultiplier={1.3}>
      {value}
    </Type>
    {detail ? (
      <Type variant="small" maxFontSizeMultiplier={1.3} style={styles.detail}>
        {detail}
      </Type>
    ) : null}
  </Touch>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  detail: { fontVariant: ['tabular-nums'] },
});

export default Chip;
