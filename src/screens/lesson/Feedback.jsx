import { ScrollView, StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Footer from '../../ui/components/Footer';
import Icon from '../../ui/components/Icon';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, space } from '../../ui/stylesheets/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import ContinueButton from './ContinueButton';

const ICONS = { right: 'check-circle', wrong: 'close-circle' };

/** Right or wrong; after a miss, the right answer and the verse it comes from. */
const Feedback = ({ isRight, xp, solution, content, onContinue }) => {
  const wording = useWording();
  const { t } = wording;
  const { verse, question, exerciseLanguage } = content;
  const tone = isRight ? 'right' : 'wrong';
  const color = colors[tone];
  const title = t(`lesson.verdict.${tone}`);
  const detail = isRight
    ? t('common.xpGained', { xp })
    : t('lesson.rightAnswer');
  useAnnouncement([title, detail, isRight ? '' : solution].join('\n'));

  return (
    <View style={[styles.panel, styles[tone]]}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[layout.column, layout.tight]}
      >
        <View role="alert" style={layout.row}>
          <Icon name={ICONS[tone]} size={28} color={color} />
          <Type variant="heading" color={color} style={layout.fill}>
            {title}
          </Type>
          {isRight && (
            <Type variant="strong" color={color}>
              {detail}
            </Type>
          )}
        </View>
        {!isRight && (
          <>
            <Type variant="small" color={color}>
              {detail}
            </Type>
            <Type
              variant="strong"
              color={colors.ink}
              language={question ? undefined : exerciseLanguage}
            >
              {solution}
            </Type>
            <Type
              variant="scripture"
              color={colors.ink}
              language={verse.edition.language}
              style={styles.verse}
            >
              {verse.text}
            </Type>
          </>
        )}
        <Type variant="small" color={colors.inkMuted}>
          {t('references.source', {
            reference: wording.verse(verse),
            edition: verse.edition.id,
          })}
        </Type>
      </ScrollView>
      <Footer>
        <ContinueButton tone={tone} onPress={onContinue} />
      </Footer>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxHeight: '55%',
    paddingTop: space.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  right: { backgroundColor: colors.rightGround },
  wrong: { backgroundColor: colors.wrongGround },
  verse: { marginTop: space.xs, fontSize: 15, lineHeight: 22 },
});

export default Feedback;
