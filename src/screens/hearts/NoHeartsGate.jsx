import { useNavigation } from '@react-navigation/native';
import { useSummary } from '../../hooks/useLearner';
import HeartsSheet from './HeartsSheet';

/** Stops a run at 0 hearts, until one comes back or the learner leaves. */
const NoHeartsGate = () => {
  const navigation = useNavigation();
  return useSummary('hearts') === 0 ? (
    <HeartsSheet isBlocking onClose={navigation.goBack} />
  ) : null;
};

export default NoHeartsGate;
