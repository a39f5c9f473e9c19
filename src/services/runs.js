import { offerArtwork, offerQuiz } from '../../rules/offers.js';
import { recordKeys } from '../../rules/records.js';
import { NEW_RUN, stepsLeft } from '../../rules/run.js';

// A lesson's run is kept under the lesson's id, which has no colon.
export const QUIZ = ':quiz';

/** Begins, resumes and finishes runs of lessons and of the quiz. */
export const openRuns = async ({
  catalog,
  stored,
  learner,
  record,
  preview,
  clock,
  newId,
}) => {
  let places = (await stored.read()) ?? {};

  const recordOf = place =>
    learner.get().records.get(recordKeys.run(place.runId));

  // A finished run's place goes only with the next write. Were it to go before
  // the finish is stored, a kill between the two would lose the whole run.
  const remember = (slot, place) => {
    const unfinished = Object.entries(places).filter(
      ([, other]) => !recordOf(other)?.finishedOn,
    );
    places = { ...Object.fromEntries(unfinished), [slot]: place };
    stored.keep(places);
  };

  const isUnderWay = slot => {
    const place = places[slot];
    const run = place && recordOf(place);
    return Boolean(run) && !run.finishedOn && place.steps.every(catalog.step);
  };

  const begin = slot => {
    const steps =
      slot === QUIZ
        ? offerQuiz(catalog, learner.get(), clock.now())
        : catalog.lesson(slot).steps;
    const runId = newId();
    const lessonIds = [...new Set(steps.map(step => step.lessonId))];
    record('runStarted', { runId, lessonIds });
    remember(slot, {
      runId,
      cursor: 0,
      steps: steps.map(({ lessonId, stepIndex }) => ({ lessonId, stepIndex })),
    });
  };

  const open = slot => {
    if (!isUnderWay(slot)) {
      begin(slot);
    }
    const place = places[slot];
    const { runId } = place;
    const steps = place.steps.map(catalog.step);
    const tally = () => recordOf(place) ?? NEW_RUN;
    let { cursor } = place;
    // All that the run has earned since it was opened, for its finish screen.
    const rewards = [];
    const play = (type, fields) => {
      const outcome = record(type, { runId, ...fields });
      rewards.push(...(outcome.rewards ?? []));
      return outcome;
    };

    return {
      runId,
      steps,
      rewards,
      tally,
      left: () => stepsLeft(steps, tally(), cursor),

      pass: step => {
        cursor = Math.max(cursor, steps.indexOf(step) + 1);
        remember(slot, { ...place, cursor });
      },

      /** The XP that a right answer would earn now. */
      worthOf: ({ lessonId, stepIndex }) =>
        preview('answer', { runId, lessonId, stepIndex, correct: true }).xp,

      answer: ({ lessonId, stepIndex }, correct) =>
        play('answer', { lessonId, stepIndex, correct }),

      finish: () =>
        slot === QUIZ
          ? play('quizDone', {
              artworkId: offerArtwork(catalog, learner.get(), runId)?.sceneId,
            })
          : play('lessonDone', { lessonId: slot }),
    };
  };

  return { isUnderWay, open };
};
