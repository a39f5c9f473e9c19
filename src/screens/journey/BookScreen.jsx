import { useTranslation } from 'react-i18next';
import { lessonPath } from '../../../rules/offers.js';
import { useLearner } from '../../hooks/useLearner';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import ListScreen from '../../ui/components/ListScreen';
import LessonRow from './LessonRow';

const BookScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { book } = route.params;
  const { catalog } = useServices().library;
  const openLesson = useOpenLesson();
  const path = lessonPath(catalog, useLearner().learner, book);
  const next = path.find(({ status }) => status === 'open')?.lesson;

  return (
    <ListScreen
      title={t(`books.${book}`)}
      subtitle={t('hero.progress', {
        finished: path.filter(({ status }) => status === 'done').length,
        count: path.length,
      })}
      onBack={navigation.goBack}
      data={path}
      keyExtractor={({ lesson }) => lesson.id}
      renderItem={({ item }) => <LessonRow {...item} />}
      footer={
        next && (
          <Button
            icon="play"
            label={t(`lessons.${next.id}.title`)}
            onPress={() => openLesson(next)}
          />
        )
      }
    />
  );
};

export default BookScreen;
