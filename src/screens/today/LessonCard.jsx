import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { recordKeys } from '../../../rules/records.js';
import { useCard } from '../../hooks/useContent';
import { useLearner } from '../../hooks/useLearner';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useAccount } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import Icon from '../../ui/components/Icon';
import Picture from '../../ui/components/Picture';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, radius, space, TOUCH } from '../../ui/stylesheets/theme';

const TALL_PHONE = 780;

const LessonCard = ({ lesson, isDone }) => {
  const { t, passage } = useWording();
  const { runs } = useAccount();
  const { learner } = useLearner();
  const openLesson = useOpenLesson();
  const card = useCard(lesson.cards[1]);
  const aspectRatio = useWindowDimensions().height >= TALL_PHONE ? 2 : 2.7;

  const isReview = learner.records.has(recordKeys.lesson(lesson.id));
  const fresh = isReview ? 'today.review' : 'today.start';
  const action = t(runs.isUnderWay(lesson.id) ? 'today.resume' : fresh);
  const title = t(`lessons.${lesson.id}.title`);
  const kind = t(isDone ? 'today.nextLesson' : 'today.morningLesson', {
    passage: passage(lesson.passage),
  });

  return (
    <Touch
      label={[action, title, kind, isDone && t('today.lessonDone')]
        .filter(Boolean)
        .join('\n')}
      onPress={() => openLesson(lesson)}
      style={[layout.frosted, styles.card]}
    >
      <Picture scene={card?.scene} style={[styles.picture, { aspectRatio }]} />
      {isDone && (
        <View style={[layout.row, styles.done]}>
          <Icon name="check-circle" size={20} color={colors.green} />
          <Type variant="smallStrong" style={layout.shrink}>
            {t('today.lessonDone')}
          </Type>
        </View>
      )}
      <View style={[layout.row, styles.caption]}>
        <View style={layout.fill}>
          <Type variant="small" color={colors.muted}>
            {kind}
          </Type>
          <Type variant="heading">{title}</Type>
        </View>
        <View style={[layout.middle, styles.pill]}>
          <Type variant="strong" color={colors.ink} centred>
            {action}
          </Type>
        </View>
      </View>
    </Touch>
  );
};

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  picture: { borderRadius: 0 },
  done: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    maxWidth: '90%',
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.night,
  },
  caption: { padding: space.md },
  pill: {
    minHeight: TOUCH,
    maxWidth: '45%',
    paddingHorizontal: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});

export default LessonCard;
