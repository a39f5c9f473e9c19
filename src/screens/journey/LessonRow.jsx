import { StyleSheet } from 'react-native';
import { useCard } from '../../hooks/useContent';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useWording } from '../../hooks/useWording';
import Picture from '../../ui/components/Picture';
import RowCard from '../../ui/components/RowCard';
import { radius } from '../../ui/stylesheets/theme';

/** A lesson in a list. One that is locked waits for the lesson before it. */
const LessonRow = ({ lesson, status, bestScore }) => {
  const { t, passage } = useWording();
  const openLesson = useOpenLesson();
  const card = useCard(lesson.cards[1]);
  return (
    <RowCard
      leading={<Picture scene={card?.scene} style={styles.thumbnail} />}
      title={t(`lessons.${lesson.id}.title`)}
      subtitle={t(`journey.lesson.${status}`, {
        passage: passage(lesson.passage),
        score: bestScore,
      })}
      status={status}
      onPress={status === 'locked' ? undefined : () => openLesson(lesson)}
    />
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 54, borderRadius: radius.sm },
});

export default LessonRow;
