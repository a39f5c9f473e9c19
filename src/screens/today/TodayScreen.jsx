import { useTranslation } from 'react-i18next';
import { EMPTY_DAY, partsDone, SET_PARTS } from '../../../rules/dailySet.js';
import { offerLesson } from '../../../rules/offers.js';
import { recordKeys } from '../../../rules/records.js';
import { MULTIPLIER, XP } from '../../../rules/xp.js';
import { useLearner } from '../../hooks/useLearner';
import { useServices } from '../../hooks/useServices';
import Emblem from '../../ui/components/Emblem';
import Hint from '../../ui/components/Hint';
import RowCard from '../../ui/components/RowCard';
import Screen from '../../ui/components/Screen';
import { colors } from '../../ui/stylesheets/theme';
import HeartsChip from '../hearts/HeartsChip';
import HeroCard from './HeroCard';
import LessonCard from './LessonCard';
import QuizCard from './QuizCard';
import StreakChip from './StreakChip';
import SyncNote from './SyncNote';
import WeekCard from './WeekCard';
import XpMeters from './XpMeters';

const TodayScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { catalog } = useServices().library;
  const { learner, today, time } = useLearner();
  const day = learner.records.get(recordKeys.day(today)) ?? EMPTY_DAY;
  const done = partsDone(day);
  const lesson = offerLesson(catalog, learner, time);
  const hasPrayed = done.includes('prayer');

  return (
    <Screen
      title={t('tabs.today')}
      actions={
        <>
          <StreakChip />
          <HeartsChip />
        </>
      }
    >
      <XpMeters learner={learner} day={day} />
      <LessonCard lesson={lesson} isDone={done.includes('lesson')} />
      <QuizCard lesson={lesson} isDone={done.includes('quiz')} />
      <RowCard
        leading={<Emblem icon="hands-pray" color={colors.teal} />}
        title={t('prayer.title')}
        subtitle={
          hasPrayed ? t('today.done') : t('today.prayerToDo', { xp: XP.prayer })
        }
        status={hasPrayed ? 'done' : 'open'}
        onPress={() => navigation.navigate('Prayer')}
      />
      <HeroCard isDone={done.includes('hero')} />
      <Hint
        icon="lightning-bolt"
        color={colors.gold}
        message={t(
          done.length === SET_PARTS.length ? 'today.setDone' : 'today.setToDo',
          {
            done: done.length,
            total: SET_PARTS.length,
            xp: XP.dailySet,
            multiplier: MULTIPLIER,
          },
        )}
      />
      <WeekCard />
      <SyncNote />
    </Screen>
  );
};

export default TodayScreen;
