import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHeld } from '../../hooks/useHeld';
import Button from '../../ui/components/Button';
import Footer from '../../ui/components/Footer';
import { colors, radius } from '../../ui/stylesheets/theme';
import Correction from './Correction';
import Verdict from './Verdict';
import VerseButton from './VerseButton';

/**
 * A question's foot: Check, and then the verdict with Continue. `mark` gives the
 * verdict. It is kept here, and the button stays the same one, so that marking an
 * answer changes as little of the screen as it can.
 */
const AnswerBar = ({ content, isReady, mark, onContinue }) => {
  const { t } = useTranslation();
  const [verdict, setVerdict] = useState(null);
  const isHeld = useHeld(verdict);
  const tone = verdict?.tone;

  return (
    <View style={[styles.bar, styles[tone]]}>
      {verdict && <Verdict {...verdict} />}
      {tone === 'wrong' && (
        <Correction solution={verdict.solution} content={content} />
      )}
      <Footer>
        {!verdict && <VerseButton content={content} />}
        <Button
          tone={tone}
          label={t(verdict ? 'common.continue' : 'lesson.check')}
          disabled={!isReady}
          held={isHeld}
          onPress={verdict ? onContinue : () => setVerdict(mark())}
        />
      </Footer>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    maxHeight: '55%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  right: { backgroundColor: colors.rightGround },
  wrong: { backgroundColor: colors.wrongGround },
});

export default AnswerBar;
