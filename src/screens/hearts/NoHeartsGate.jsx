import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSummary } from '../../hooks/useLearner';
import HeartsSheet from './HeartsSheet';

/**
 * Stops a step that begins at 0 hearts, until one comes back or the learner leaves.
 * The miss that costs the last heart still gets to show its right answer.
 */
const NoHeartsGate = () => {
  const navigation = useNavigation();
  const isOut = useSummary('hearts') === 0;
  const [isStopped, setStopped] = useState(isOut);
  if (isStopped && !isOut) {
    setStopped(false);
  }
  return isStopped ? (
    <HeartsSheet isBlocking onClose={navigation.goBack} />
  ) : null;
};

export default NoHeartsGate;
