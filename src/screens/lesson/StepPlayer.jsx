import { startTransition, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { questionId } from '../../../rules/records.js';
import { stepType } from '../../games/registry';
import { haptics } from '../../services/haptics';
import Footer from '../../ui/components/Footer';
import Hint from '../../ui/components/Hint';
import Scroll from '../../ui/components/Scroll';
import { colors } from '../../ui/stylesheets/theme';
import NoHeartsGate from '../hearts/NoHeartsGate';
import AnswerBar from './AnswerBar';
import ContinueButton from './ContinueButton';

/** One showing of one step: the answer being built, and then its marking. */
const StepPlayer = ({ run, step, seed, onDone }) => {
  const { t } = useTranslation();
  const { default: Step, marking } = stepType(step.type);
  const content = run.contentOf(step);
  const [isRetry] = useState(() =>
    run.tally().missed.includes(questionId(step)),
  );
  const [value, setValue] = useState();
  const [isMarked, setMarked] = useState(false);
  // A ref, since a double tap can land before the next render.
  const verdict = useRef(null);

  const change = useCallback(next => {
    if (!verdict.current) {
      haptics.pick();
      setValue(next);
    }
  }, []);

  const mark = () => {
    if (!verdict.current) {
      const isRight = marking.isRight(content, value);
      verdict.current = {
        tone: isRight ? 'right' : 'wrong',
        xp: run.answer(step, isRight).xp,
        solution: marking.solution(content),
      };
      (isRight ? haptics.success : haptics.failure)();
      // The verdict is drawn first, and the step's own marks straight after.
      startTransition(() => setMarked(true));
    }
    return verdict.current;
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
          isMarked={isMarked}
        />
      </Scroll>
      {marking ? (
        <AnswerBar
          content={content}
          isReady={marking.isReady(content, value)}
          mark={mark}
          onContinue={onDone}
        />
      ) : (
        <Footer>
          <ContinueButton onPress={onDone} />
        </Footer>
      )}
      <NoHeartsGate />
    </>
  );
};

export default StepPlayer;
