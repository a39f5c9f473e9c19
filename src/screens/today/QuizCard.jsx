import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canTakeQuiz, lacksArtwork } from '../../../rules/offers.js';
import { QUIZ_LENGTH } from '../../../rules/run.js';
import { useLearner } from '../../hooks/useLearner';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useServices } from '../../hooks/useServices';
import { QUIZ } from '../../services/runs';
import Emblem from '../../ui/components/Emblem';
import RowCard from '../../ui/components/RowCard';
import { colors } from '../../ui/stylesheets/theme';

/** Until a lesson is finished there is nothing to ask, so it leads to `lesson`. */
const QuizCard = ({ lesson, isDone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const { catalog } = useServices().library;
  const { learner, time } = useLearner();
  const isReady = canTakeQuiz(catalog, learner, time);

  const subtitle = () => {
    if (isDone) {
      return t('today.quizDone');
    }
    if (!isReady) {
      return t('today.quizLater');
    }
    return t(
      lacksArtwork(catalog, learner) ? 'today.quizArtwork' : 'today.quizPlain',
      { questions: QUIZ_LENGTH },
    );
  };

  return (
    <RowCard
      leading={<Emblem icon="help-circle" color={colors.violet} />}
      title={t('today.quiz')}
      subtitle={subtitle()}
      status={isDone ? 'done' : 'open'}
      onPress={() =>
        isReady
          ? navigation.navigate('Run', { slot: QUIZ })
          : openLesson(lesson)
      }
    />
  );
};

export default QuizCard;
