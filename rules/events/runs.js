import { z } from 'zod';
import { isQuestion } from '../catalog.js';
import { tickPart } from '../dailySet.js';
import { loseHeart } from '../hearts.js';
import { identifier } from '../inputs.js';
import { finishLesson, lessonKeys } from '../lessons.js';
import { reviewCard } from '../memory.js';
import { isBookOpen } from '../premium.js';
import { questionId, recordKeys } from '../records.js';
import { accuracyOf, NEW_RUN, QUIZ_LENGTH, rightFirstTime } from '../run.js';
import { clockRun } from '../stats.js';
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

const saveRun = (turn, event, run) =>
  turn.write(runKey(event), clockRun(turn, run));

const payRun = (turn, event, run, base) =>
  saveRun(turn, event, { ...run, xp: run.xp + turn.pay(base) });

export const runStarted = {
  fields: {
    runId: identifier,
    lessonIds: z.array(identifier).max(QUIZ_LENGTH),
  },
  keys: event => [runKey(event)],
  apply: (turn, event) => {
    saveRun(turn, event, admit(turn, runOf(turn, event), event.lessonIds));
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
      turn.count('answers');
      if (run.missed.includes(id)) {
        turn.count('secondTries');
      }
    } else {
      // In the order of the latest miss, which is the order they return in.
      const missed = [...run.missed.filter(other => other !== id), id];
      saveRun(turn, event, { ...run, missed });
    }
  },
};

export const lessonDone = {
  fields: { runId: identifier, lessonId: identifier },
  keys: (event, catalog) => [
    runKey(event),
    ...lessonKeys(catalog, catalog.lesson(event.lessonId)),
  ],
  apply: (turn, event) => {
    const run = runOf(turn, event);
    const lesson = turn.catalog.lesson(event.lessonId);
    if (
      !lesson.questions.every(step => run.solved.includes(questionId(step)))
    ) {
      return refuse('run_unfinished');
    }
    if (run.finishedOn) {
      return;
    }
    payRun(turn, event, { ...run, finishedOn: turn.date }, XP.lesson);

    finishLesson(turn, lesson, accuracyOf(run));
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
    turn.count('quizzes');
    turn.addToDay({
      quizAsked: run.solved.length,
      quizRight: rightFirstTime(run),
    });

    const { artworkId } = event;
    if (artworkId && !('quiz' in turn.day().parts)) {
      turn.write(recordKeys.artwork(artworkId), { unlockedAt: turn.time });
      turn.reward({ type: 'artwork', artworkId });
    }
    tickPart(turn, 'quiz');
  },
};
