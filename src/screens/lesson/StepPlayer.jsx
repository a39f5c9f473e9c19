import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { questionId } from '../../../rules/records.js';
import { stepType } from '../../games/registry';
import { haptics } from '../../services/haptics';
import Footer from '../../ui/components/Footer';
import Hint from '../../ui/components/Hint';
import Scroll from '../../ui/components/Scroll';
import { colors } from '../../ui/stylesheets/theme';
import { afterFrame } from '../../utils/afterFrame';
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
  const [xp, setXp] = useState(() => marking && run.worthOf(step));
  // A ref, since a double tap can land before the next render.
  const recording = useRef(null);

  const isReady = marking?.isReady(content, value);
  const isRight = isReady && marking.isRight(content, value);

  const change = useCallback(next => {
    if (!recording.current) {
      haptics.pick();
      setValue(next);
    }
  }, []);

  // The verdict gets the first frame to itself. Nothing moves on before the rest.
  const check = () => {
    recording.current ??= afterFrame().then(() => {
      (isRight ? haptics.success : haptics.failure)();
      setXp(run.answer(step, isRight).xp);
      setMarked(true);
    });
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
          verdict={
            isReady && { isRight, xp, solution: marking.solution(content) }
          }
          onCheck={check}
          onContinue={() => recording.current.then(onDone)}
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
