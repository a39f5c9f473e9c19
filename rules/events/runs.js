import { z } from 'zod';
import { isQuestion } from '../catalog.js';
import { tickPart } from '../dailySet.js';
import { loseHeart } from '../hearts.js';
import { earnHeroes, heroKeys } from '../heroes.js';
import { identifier } from '../inputs.js';
import { reviewCard } from '../memory.js';
import { isBookOpen } from '../premium.js';
import { questionId, recordKeys } from '../records.js';
import { accuracyOf, NEW_RUN, QUIZ_LENGTH } from '../run.js';
import { XP } from '../xp.js';
import { refuse } from './turn.js';

const runKey = event => recordKeys.run(event.runId);

const runOf = (turn, event) => turn.read(runKey(event)) ?? NEW_RUN;

/** The run, let into those of the lessons that are open now. It may finish them. */
const admit = (turn, run, lessonIds) => {
  const open = lessonIds.filter(id =>
    isBookOpen(turn.catalog.lesson(id).book, turn.isPremium),
  );
  return { ...run, admitted: [...new Set([...run.admitted, ...open])] };
};

const payRun = (turn, event, run, base) =>
  turn.write(runKey(event), { ...run, xp: run.xp + turn.pay(base) });

export const runStarted = {
  fields: {
    runId: identifier,
    lessonIds: z.array(identifier).max(QUIZ_LENGTH),
  },
  keys: event => [runKey(event)],
  apply: (turn, event) => {
    turn.write(runKey(event), admit(turn, runOf(turn, event), event.lessonIds));
  },
};

export const answer = {
  fields: {
    runId: identifier,
    lessonId: identifier,
    stepIndex: z.int().min(0),
    correct: z.boolean(),
  },
  keys: event => [runKey(event), recordKeys.card(event)],
  apply: (turn, event) => {
    const { catalog, progress, time } = turn;
    const run = admit(turn, runOf(turn, event), [event.lessonId]);
    const step = catalog.step(event);
    if (!step || !isQuestion(step)) {
      return refuse('not_a_question');
    }
    if (!run.admitted.includes(event.lessonId)) {
      return refuse('premium_required');
    }

    if (!event.correct && !turn.isPremium) {
      progress.hearts = loseHeart(
        progress.hearts,
        time,
        progress.latestEventTime,
      );
    }

    const id = questionId(event);
    if (run.solved.includes(id)) {
      return;
    }
    if (!run.missed.includes(id)) {
      const cardKey = recordKeys.card(event);
      turn.write(cardKey, reviewCard(turn.read(cardKey), event.correct, time));
    }
    if (event.correct) {
      payRun(turn, event, { ...run, solved: [...run.solved, id] }, XP.answer);
    } else {
      // In the order of the latest miss, which is the order they return in.
      const missed = [...run.missed.filter(other => other !== id), id];
      turn.write(runKey(event), { ...run, missed });
    }
  },
};

export const lessonDone = {
  fields: { runId: identifier, lessonId: identifier },
  keys: (event, catalog) => [
    runKey(event),
    recordKeys.lesson(event.lessonId),
    ...catalog.heroesOf(event.lessonId).flatMap(heroKeys),
  ],
  apply: (turn, event) => {
    const run = runOf(turn, event);
    const { id, questions } = turn.catalog.lesson(event.lessonId);
    if (!questions.every(step => run.solved.includes(questionId(step)))) {
      return refuse('run_unfinished');
    }
    if (run.finishedOn) {
      return;
    }
    payRun(turn, event, { ...run, finishedOn: turn.date }, XP.lesson);

    const earlier = turn.read(recordKeys.lesson(id));
    turn.write(recordKeys.lesson(id), {
      bestScore: Math.max(earlier?.bestScore ?? 0, accuracyOf(run)),
      completedAt: Math.min(earlier?.completedAt ?? Infinity, turn.time),
      playedAt: Math.max(earlier?.playedAt ?? 0, turn.time),
    });
    turn.progress.lastLessonId = id;
    if (!earlier) {
      turn.reward({ type: 'firstFinish', lessonId: id });
    }
    earnHeroes(turn, turn.catalog.heroesOf(id));
    tickPart(turn, 'lesson');
  },
};

export const quizDone = {
  fields: { runId: identifier, artworkId: identifier.optional() },
  keys: event => [runKey(event)],
  apply: (turn, event) => {
    const run = runOf(turn, event);
    if (run.solved.length < QUIZ_LENGTH) {
      return refuse('run_unfinished');
    }
    if (run.finishedOn) {
      return;
    }
    payRun(turn, event, { ...run, finishedOn: turn.date }, XP.quiz);

    const { artworkId } = event;
    if (artworkId && !('quiz' in turn.day().parts)) {
      turn.write(recordKeys.artwork(artworkId), { unlockedAt: turn.time });
      turn.reward({ type: 'artwork', artworkId });
    }
    tickPart(turn, 'quiz');
  },
};
