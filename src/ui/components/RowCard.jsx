import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, space } from '../stylesheets/theme';
import Icon from './Icon';
import Touch from './Touch';
import Type from './Type';

const MARKS = {
  open: { name: 'chevron-right' },
  done: { name: 'check-circle', color: colors.green, size: 28 },
  locked: { name: 'lock', color: colors.muted, size: 20 },
};

/** A frosted row. It is a button when it has `onPress`, and plain text otherwise. */
const RowCard = ({
  leading,
  title,
  subtitle,
  note,
  status = 'open',
  onPress,
}) => {
  const Holder = onPress ? Touch : View;
  const control = onPress && {
    onPress,
    label: [title, subtitle, note].filter(Boolean).join('\n'),
  };
  return (
    <Holder style={[layout.frosted, styles.row]} {...control}>
      {leading}
      <View style={layout.fill}>
        <Type variant="strong">{title}</Type>
        {subtitle ? (
          <Type variant="small" color={colors.muted}>
            {subtitle}
          </Type>
        ) : null}
        {note ? (
          <Type variant="small" color={colors.goldPale}>
            {note}
          </Type>
        ) : null}
      </View>
      {(onPress || status !== 'open') && <Icon {...MARKS[status]} />}
    </Holder>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
});

export default RowCard;
