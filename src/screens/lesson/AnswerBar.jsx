import { Activity, memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../ui/components/Button';
import Footer from '../../ui/components/Footer';
import { colors, radius } from '../../ui/stylesheets/theme';
import ContinueButton from './ContinueButton';
import Correction from './Correction';
import Verdict from './Verdict';
import VerseButton from './VerseButton';

const Asking = memo(({ content, isReady, onCheck }) => {
  const { t } = useTranslation();
  return (
    <Footer>
      <VerseButton content={content} />
      <Button label={t('lesson.check')} disabled={!isReady} onPress={onCheck} />
    </Footer>
  );
});

const Feedback = memo(({ verdict, content, onContinue }) => {
  const tone = verdict.isRight ? 'right' : 'wrong';
  return (
    <View style={[styles.feedback, styles[tone]]}>
      <Verdict {...verdict} tone={tone} />
      {!verdict.isRight && (
        <Correction solution={verdict.solution} content={content} />
      )}
      <Footer>
        <ContinueButton tone={tone} onPress={onContinue} />
      </Footer>
    </View>
  );
});

/**
 * A question's foot: Check, and then the feedback. The feedback for the answer as
 * it stands is rendered ahead, hidden, so that Check has only to reveal it.
 */
const AnswerBar = ({ onCheck, ...feedback }) => {
  const [isChecked, setChecked] = useState(false);
  const check = useCallback(() => {
    setChecked(true);
    onCheck();
  }, [onCheck]);

  return (
    <>
      <Activity mode={isChecked ? 'hidden' : 'visible'}>
        <Asking
          content={feedback.content}
          isReady={Boolean(feedback.verdict)}
          onCheck={check}
        />
      </Activity>
      <Activity mode={isChecked ? 'visible' : 'hidden'}>
        {feedback.verdict && <Feedback {...feedback} />}
      </Activity>
    </>
  );
};

const styles = StyleSheet.create({
  feedback: {
    maxHeight: '55%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  right: { backgroundColor: colors.rightGround },
  wrong: { backgroundColor: colors.wrongGround },
});

export default AnswerBar;
