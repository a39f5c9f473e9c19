import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../stylesheets/theme';

/** The base of every control: labelled, big enough, and dimmed while pressed. */
const Touch = ({ label, role = 'button', style, ...rest }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.7 },
});

export default Touch;
