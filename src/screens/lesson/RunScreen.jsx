import { useCallback, useEffect, useState } from 'react';
import { accuracyOf } from '../../../rules/run.js';
import { useRun } from '../../hooks/useRun';
import { useAccount } from '../../hooks/useServices';
import Frame from '../../ui/components/Frame';
import Header from '../../ui/components/Header';
import Pending from '../../ui/components/Pending';
import RunBar from './RunBar';
import StepPlayer from './StepPlayer';

const RunPlayer = ({ run, onFinish }) => {
  const { save } = useAccount();
  const [turn, setTurn] = useState(() => ({ step: run.left()[0], number: 0 }));
  const { step, number } = turn;

  const moveOn = useCallback(async () => {
    if (await save()) {
      run.pass(step);
      setTurn(current =>
        current === turn
          ? { step: run.left()[0], number: number + 1 }
          : current,
      );
    }
  }, [save, run, turn, step, number]);

  useEffect(() => {
    if (!step) {
      onFinish(run);
    }
  }, [step, run, onFinish]);

  return step ? (
    <>
      <RunBar run={run} step={step} />
      <StepPlayer
        key={number}
        run={run}
        step={step}
        seed={`${run.runId}/${number}`}
        onDone={moveOn}
      />
    </>
  ) : null;
};

/** Plays a lesson or the quiz; `slot` is the lesson's id, or QUIZ. */
const RunScreen = ({ navigation, route }) => {
  const { slot } = route.params;
  const { value: run, ...loading } = useRun(slot);

  const showResult = useCallback(
    finished => {
      finished.finish();
      const tally = finished.tally();
      navigation.replace('Finish', {
        slot,
        rewards: finished.rewards,
        xp: tally.xp,
        accuracy: accuracyOf(tally),
      });
    },
    [navigation, slot],
  );

  return (
    <Frame>
      {run ? (
        <RunPlayer run={run} onFinish={showResult} />
      ) : (
        <>
          <Header onBack={navigation.goBack} />
          <Pending {...loading} />
        </>
      )}
    </Frame>
  );
};

export default RunScreen;
