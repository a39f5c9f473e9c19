import {
  canTakeQuiz,
  lessonPath,
  offerArtwork,
  offerLesson,
  offerQuiz,
} from '../../rules/offers.js';
import { stepsLeft } from '../../rules/run.js';
import { catalog } from '../support/smallContent.js';
import { createLearner, DAY, MONTH } from './learner.js';

const ask = (offer, me) => offer(catalog, me.state, me.time);
const nameOf = ({ lessonId, stepIndex }) => `${lessonId} ${stepIndex}`;

describe('the lesson card', () => {
  test('offers the next unfinished lesson, and lessons open in order', () => {
    const me = createLearner({ premium: [MONTH] });
    const path = () =>
      lessonPath(catalog, me.state, 'GEN').map(({ status }) => status);
    expect(path()).toEqual(['open', 'locked']);
    me.lesson('creation');
    expect(path()).toEqual(['done', 'open']);
    expect(ask(offerLesson, me).id).toBe('flood');
    me.lesson('flood');
    expect(ask(offerLesson, me).id).toBe('exodus');
  });

  test('then the least remembered open lesson not played this week', () => {
    const me = createLearner();
    me.lesson('creation');
    me.after(DAY).lesson('flood', [1, 2, 4, 5, 6]);
    expect(ask(offerLesson, me.after(6.5 * DAY)).id).toBe('creation');
    expect(ask(offerLesson, me.after(DAY)).id).toBe('flood');
  });
});

describe('the quiz', () => {
  test('opens after the first finished lesson', () => {
    const me = createLearner();
    me.run().solve();
    expect(ask(canTakeQuiz, me)).toBe(false);
    me.lesson();
    expect(ask(canTakeQuiz, me)).toBe(true);
  });

  test('asks the five nearest to being forgotten, with verses before exact wording', () => {
    const me = createLearner();
    me.lesson('creation', [5, 6]);
    me.lesson('flood', [1, 2, 4]);
    expect(ask(offerQuiz, me.after(2 * DAY)).map(nameOf)).toEqual([
      'creation 5',
      'creation 6',
      'flood 1',
      'flood 0',
      'flood 2',
      'flood 3',
      'flood 4',
    ]);
  });

  test('draws only on books that are open now', () => {
    const me = createLearner({ premium: [MONTH] });
    me.lesson('creation');
    me.lesson('exodus', [1, 2, 4, 5, 6]);
    const lessonsAsked = () =>
      new Set(ask(offerQuiz, me).map(({ lessonId }) => lessonId));
    me.after(DAY);
    expect(lessonsAsked()).toEqual(new Set(['exodus']));
    me.after(40 * DAY);
    expect(lessonsAsked()).toEqual(new Set(['creation']));
  });

  test('unlocks artworks that the learner lacks, from any book', () => {
    const me = createLearner();
    me.lesson('creation');
    me.lesson('flood');
    const unlock = () => {
      const sceneId = offerArtwork(catalog, me.state, 'seed')?.sceneId;
      me.after(DAY).quiz(sceneId);
      return sceneId;
    };
    expect([unlock(), unlock()].sort()).toEqual(['exodus-1', 'exodus-2']);
    expect(unlock()).toBeUndefined();
  });
});

describe('what is left of a run', () => {
  const { steps } = catalog.lesson('creation');
  const left = (run, cursor) =>
    stepsLeft(steps, run.record(), cursor).map(step => step.stepIndex);

  test('a verse card stays until it is passed', () => {
    const run = createLearner().run();
    expect(left(run, 0)).toEqual([0, 1, 2, 3, 4, 5, 6]);
    expect(left(run, 1)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('answers keep the place even when the cursor was lost', () => {
    const run = createLearner().run();
    [1, 2].forEach(run.right);
    expect(left(run, 0)).toEqual([3, 4, 5, 6]);
  });

  test('missed questions return at the end, until they are right', () => {
    const run = createLearner().run();
    [1, 2].forEach(run.wrong);
    expect(left(run, 3)).toEqual([3, 4, 5, 6, 1, 2]);
    [4, 5, 6].forEach(run.right);
    run.wrong(1);
    expect(left(run, 7)).toEqual([2, 1]);
    [2, 1].forEach(run.right);
    expect(left(run, 7)).toEqual([]);
  });
});
