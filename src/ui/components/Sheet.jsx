import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalmMotion } from '../appearance';
import { layout } from '../stylesheets/layout';
import { colors, COLUMN_WIDTH, radius, space } from '../stylesheets/theme';
import Footer from './Footer';
import IconButton from './IconButton';
import Scroll from './Scroll';
import Type from './Type';

/** An aside that rises over the screen for as long as it is rendered. */
const Sheet = ({ title, onClose, footer, children }) => {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useContext(CalmMotion) ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={[layout.row, styles.header]}>
            <Type variant="heading" role="heading" style={layout.fill}>
              {title}
            </Type>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {/* A new title is a new page, which starts at its top. */}
          <Scroll key={title} style={styles.body} contentStyle={styles.content}>
            {children}
          </Scroll>
          <Footer>{footer}</Footer>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.skyTop,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  header: { padding: space.sm, paddingLeft: space.lg },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { paddingBottom: space.xs },
});

export default Sheet;
