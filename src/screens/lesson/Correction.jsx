import { StyleSheet } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Scroll from '../../ui/components/Scroll';
import Type from '../../ui/components/Type';
import { colors, space } from '../../ui/stylesheets/theme';

/** After a miss: the right answer, and the verse that it comes from. */
const Correction = ({ solution, content }) => {
  const { t, source } = useWording();
  const { verse, question, exerciseLanguage } = content;
  return (
    <Scroll contentStyle={styles.content}>
      <Type variant="small" color={colors.wrong}>
        {t('lesson.rightAnswer')}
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
      <Type variant="small" color={colors.inkMuted}>
        {source(verse)}
      </Type>
    </Scroll>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.xs, paddingBottom: 0 },
  verse: { marginTop: space.xs, fontSize: 15, lineHeight: 22 },
});

export default Correction;
