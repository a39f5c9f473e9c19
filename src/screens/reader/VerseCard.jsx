import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Backdrop from '../../ui/components/Backdrop';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, space } from '../../ui/stylesheets/theme';

const SIDE = 540;

/** The picture that is shared. It is drawn beside the screen, to be captured. */
const VerseCard = ({ ref, text, language, source }) => {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.aside}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <Backdrop style={StyleSheet.absoluteFill} />
        <View style={[layout.centred, styles.paper]}>
          <Type
            variant="scripture"
            color={colors.ink}
            language={language}
            centred
            allowFontScaling={false}
            style={styles.text}
          >
            {text}
          </Type>
          <View style={styles.rule} />
          <Type
            variant="heading"
            color={colors.inkMuted}
            centred
            allowFontScaling={false}
          >
            {source}
          </Type>
        </View>
        <Type
          variant="heading"
          color={colors.gold}
          centred
          allowFontScaling={false}
        >
          {t('common.appName')}
        </Type>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  aside: { position: 'absolute', bottom: 0, left: -10 * SIDE },
  card: {
    width: SIDE,
    minHeight: SIDE,
    gap: space.xl,
    padding: space.xxl,
    paddingBottom: space.xl,
  },
  paper: {
    gap: space.xl,
    padding: space.xxl,
    borderRadius: radius.xl,
    backgroundColor: colors.paper,
  },
  text: { fontSize: 27, lineHeight: 41 },
  rule: {
    width: 56,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
});

export default VerseCard;
