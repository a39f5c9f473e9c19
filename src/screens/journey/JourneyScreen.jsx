import { useTranslation } from 'react-i18next';
import { lessonPath } from '../../../rules/offers.js';
import { FREE_BOOK } from '../../../rules/premium.js';
import { useLearner } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import LessonRow from './LessonRow';

const JourneyScreen = () => {
  const { t } = useTranslation();
  const { catalog } = useServices().library;
  const path = lessonPath(catalog, useLearner().learner, FREE_BOOK);
  return (
    <Screen title={t('tabs.journey')}>
      <Type variant="heading" role="heading">
        {t(`books.${FREE_BOOK}`)}
      </Type>
      {path.map(place => (
        <LessonRow key={place.lesson.id} {...place} />
      ))}
    </Screen>
  );
};

export default JourneyScreen;
