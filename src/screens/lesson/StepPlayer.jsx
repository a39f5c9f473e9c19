import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { questionId } from '../../../rules/records.js';
import { stepType } from '../../games/registry';
import { haptics } from '../../services/haptics';
import Button from '../../ui/components/Button';
import Footer from '../../ui/components/Footer';
import Hint from '../../ui/components/Hint';
import Scroll from '../../ui/components/Scroll';
import { colors } from '../../ui/stylesheets/theme';
import NoHeartsGate from '../hearts/NoHeartsGate';
import ContinueButton from './ContinueButton';
import Feedback from './Feedback';
import VerseButton from './VerseButton';

/** One showing of one step: the answer being built, and then its marking. */
const StepPlayer = ({ run, step, seed, onDone }) => {
  const { t } = useTranslation();
  const { default: Step, marking } = stepType(step.type);
  const content = run.contentOf(step);
  const [isRetry] = useState(() =>
    run.tally().missed.includes(questionId(step)),
  );
  const [value, setValue] = useState();
  const [verdict, setVerdict] = useState(null);
  // A ref, since a double tap can land before the next render.
  const isMarked = useRef(false);

  const change = useCallback(next => {
    if (!isMarked.current) {
      haptics.pick();
      setValue(next);
    }
  }, []);

  const check = () => {
    if (isMarked.current) {
      return;
    }
    isMarked.current = true;
    const isRight = marking.isRight(content, value);
    const { xp } = run.answer(step, isRight);
    setVerdict({ isRight, xp, solution: marking.solution(content) });
    (isRight ? haptics.success : haptics.failure)();
  };

  return (
    <>
      <Scroll>
        {isRetry && (
          <Hint icon="replay" color={colors.gold} message={t('lesson.retry')} />
        )}
        <Step
          content={content}
          seed={seed}
          value={value}
          onChange={change}
          isMarked={Boolean(verdict)}
        />
      </Scroll>
      {verdict ? (
        <Feedback {...verdict} content={content} onContinue={onDone} />
      ) : (
        <Footer>
          {marking ? (
            <>
              <VerseButton content={content} />
              <Button
                label={t('lesson.check')}
                disabled={!marking.isReady(content, value)}
                onPress={check}
              />
            </>
          ) : (
            <ContinueButton onPress={onDone} />
          )}
          <NoHeartsGate />
        </Footer>
      )}
    </>
  );
};

export default StepPlayer;
