import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH } from '../stylesheets/theme';
import Icon from './Icon';
import Touch from './Touch';
import Type from './Type';

const TEXT_COLORS = { primary: colors.ink, gold: colors.ink };

/**
 * A pill. `held` ignores presses for a moment without looking any different;
 * `busy` shows that the press is being worked on.
 */
const Button = ({
  label,
  tone = 'primary',
  icon,
  compact,
  disabled,
  held,
  busy,
  style,
  ...rest
}) => {
  const color = (!disabled && TEXT_COLORS[tone]) || colors.white;
  return (
    <Touch
      label={label}
      disabled={Boolean(disabled || held || busy)}
      aria-busy={busy}
      style={[
        styles.pill,
        styles[tone],
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && <Icon name={icon} size={20} color={color} />}
      <Type variant="strong" color={color} centred style={styles.label}>
        {label}
      </Type>
    </Touch>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.white },
  gold: { backgroundColor: colors.gold },
  frosted: { backgroundColor: colors.frostStrong },
  right: { backgroundColor: colors.right },
  wrong: { backgroundColor: colors.wrong },
  quiet: { minHeight: TOUCH },
  disabled: { backgroundColor: colors.frostStrong, opacity: 0.6 },
});

export default Button;
