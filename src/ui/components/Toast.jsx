import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../stylesheets/layout';
import { colors, radius, space } from '../stylesheets/theme';
import { useAnnouncement } from '../useAnnouncement';
import Type from './Type';

/** A passing message over the top of the screen. Touches go through it. */
const Toast = ({ message }) => {
  const top = useSafeAreaInsets().top + space.sm;
  useAnnouncement(message);
  return (
    <View role="alert" style={[layout.column, styles.holder, { top }]}>
      <View style={styles.toast}>
        <Type variant="smallStrong" color={colors.ink} centred>
          {message}
        </Type>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  holder: { position: 'absolute', pointerEvents: 'none' },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.goldPale,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});

export default Toast;
