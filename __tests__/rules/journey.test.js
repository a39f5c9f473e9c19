import { randomUUID } from 'node:crypto';
import { badgeProgress, nextFreeBadge } from '../../rules/badges.js';
import { BOOKS } from '../../rules/books.js';
import { createCatalog, isQuestion } from '../../rules/catalog.js';
import { DAY, localDate, MINUTE } from '../../rules/dates.js';
import {
  advance,
  applyEvent,
  keysOfEvent,
  parseEvent,
} from '../../rules/events/index.js';
import { heroProgress } from '../../rules/heroes.js';
import { journeyOf } from '../../rules/journey.js';
import {
  canTakeQuiz,
  offerArtwork,
  offerHero,
  offerLesson,
  offerQuiz,
} from '../../rules/offers.js';
import { NEW_PROGRESS } from '../../rules/progress.js';
import { weeklyStats } from '../../rules/stats.js';
import { readContent } from '../../server/content.js';

const catalog = createCatalog(readContent());

const MONDAY = Date.parse('2027-01-04T08:00:00Z');
const FOR_YEARS = [{ startsAt: 0, expiresAt: MONDAY + 3650 * DAY }];

/** A learner who takes what the daily set offers, on the real content. */
const simulate = premium => {
  let learner = { progress: NEW_PROGRESS, records: new Map(), premium };
  let time = MONDAY;
  const rewards = [];

  const act = (type, fields) => {
    time += 10_000;
    const { event } = parseEvent({
      ...fields,
      id: randomUUID(),
      type,
      at: new Date(time).toISOString(),
      utcOffset: 0,
    });
    // As on the server, the rules see only the records that the event names.
    const records = new Map(
      keysOfEvent(catalog, event).map(key => [key, learner.records.get(key)]),
    );
    const outcome = applyEvent(catalog, { ...learner, records }, event);
    if (outcome.status !== 'applied') {
      throw new Error(`${type} was not applied: ${outcome.code}`);
    }
    rewards.push(...outcome.rewards);
    learner = advance(learner, outcome);
  };

  const answerAll = (steps, misses) => {
    const runId = randomUUID();
    steps.filter(isQuestion).forEach(({ lessonId, stepIndex }, index) => {
      const question = { runId, lessonId, stepIndex };
      if (index < misses) {
        act('answer', { ...question, correct: false });
      }
      act('answer', { ...question, correct: true });
    });
    return runId;
  };

  const playLesson = () => {
    const { id, steps } = offerLesson(catalog, learner, time);
    act('lessonDone', { runId: answerAll(steps, 0), lessonId: id });
  };

  const playQuiz = (misses = 1) => {
    const runId = answerAll(offerQuiz(catalog, learner, time), misses);
    const artworkId = offerArtwork(catalog, learner, `${time}`)?.sceneId;
    act('quizDone', { runId, artworkId });
  };

  return {
    learner: () => learner,
    time: () => time,
    wait: span => (time += span),
    earned: type => rewards.filter(reward => reward.type === type),
    act,
    playLesson,
    playQuiz,
    playDays: days => {
      for (let day = 0; day < days; day++) {
        playLesson();
        playQuiz();
        act('prayerDone');
        act('heroViewed');
        time += DAY - ((time - MONDAY) % DAY);
      }
    },
  };
};

describe('a Premium learner who does the daily set for 500 days', () => {
  const run = simulate(FOR_YEARS);
  beforeAll(() => run.playDays(500));

  it('finishes every lesson in Bible order, and so every book', () => {
    expect(run.earned('firstFinish').map(({ lessonId }) => lessonId)).toEqual(
      catalog.lessons.map(({ id }) => id),
    );
    expect(
      journeyOf(catalog, run.learner(), true).map(({ status }) => status),
    ).toEqual(BOOKS.map(() => 'complete'));
  });

  it('earns every hero once, and keeps them when Premium ends', () => {
    const ids = heroes => heroes.map(hero => hero.heroId ?? hero.id).sort();
    expect(ids(run.earned('hero'))).toEqual(ids(catalog.heroes));

    const years = 4000 * DAY;
    expect(
      catalog.heroes.map(
        hero => heroProgress(hero, run.learner(), MONDAY + years).status,
      ),
    ).toEqual(catalog.heroes.map(() => 'earned'));
  });

  it('earns every personal and Premium badge once', () => {
    const wanted = catalog.badges.filter(({ kind }) => kind !== 'club');
    expect(
      run
        .earned('badge')
        .map(({ badgeId }) => badgeId)
        .sort(),
    ).toEqual(wanted.map(({ id }) => id).sort());
    expect(
      badgeProgress(catalog, run.learner())
        .filter(({ isEarned, awardedAt }) => isEarned && awardedAt)
        .map(({ badge }) => badge),
    ).toEqual(wanted);
  });
});

describe('a free learner who has finished Genesis', () => {
  const run = simulate([]);
  const genesis = catalog.lessonsOf('GEN');
  beforeAll(() => run.playDays(genesis.length + 20));

  it('still completes a full set every day, on Genesis alone', () => {
    expect(run.earned('dailySet')).toHaveLength(genesis.length + 20);
    expect(run.earned('artwork')).toHaveLength(genesis.length + 20);
    expect(canTakeQuiz(catalog, run.learner(), run.time())).toBe(true);
    expect(offerLesson(catalog, run.learner(), run.time()).book).toBe('GEN');
  });

  it('has Noah, while the other heroes of Genesis wait', () => {
    const statuses = catalog.heroes
      .filter(({ book }) => book === 'GEN')
      .map(hero => [hero.id, heroProgress(hero, run.learner(), run.time())])
      .map(([id, { status }]) => (status === 'waiting' ? status : id));
    expect([...new Set(statuses)]).toEqual(['noah', 'waiting']);
    expect(offerHero(catalog, run.learner(), run.time()).status).toBe('locked');
  });

  it('is shown a badge within reach, and has earned no Premium one', () => {
    const { badge, value } = nextFreeBadge(catalog, run.learner());
    expect(value / badge.threshold).toBeGreaterThan(0.5);
    expect(value).toBeLessThan(badge.threshold);
    expect(
      run.earned('badge').map(({ badgeId }) => catalog.badge(badgeId).kind),
    ).not.toContain('premium');
  });

  it('sees Genesis complete and every other book locked', () => {
    const [first, ...others] = journeyOf(catalog, run.learner(), false);
    expect(first).toMatchObject({ book: 'GEN', status: 'complete' });
    expect(others.map(({ status }) => status)).toEqual(
      Array(65).fill('locked'),
    );
  });
});

describe('weekly statistics', () => {
  const statsOf = run => weeklyStats(run.learner(), localDate(run.time(), 0));

  it('chart XP, first-try quiz accuracy and minutes by Monday-to-Sunday week', () => {
    const run = simulate(FOR_YEARS);
    run.wait(6 * DAY);
    run.playLesson();
    run.wait(DAY);
    run.playQuiz(2);
    run.playQuiz(0);

    // Events are 10 seconds apart: 70 s for the lesson, 70 s and 50 s of quiz.
    expect(statsOf(run).slice(-3)).toEqual([
      { monday: '2026-12-28', xp: 0, accuracy: null, minutes: 0 },
      { monday: '2027-01-04', xp: 90, accuracy: null, minutes: 2 },
      { monday: '2027-01-11', xp: 130, accuracy: 80, minutes: 2 },
    ]);
  });

  it('do not count a phone put down in the middle of a lesson', () => {
    const run = simulate(FOR_YEARS);
    const [{ id: lessonId, questions }] = catalog.lessons;
    run.act('runStarted', { runId: 'slow', lessonIds: [lessonId] });
    run.wait(90 * MINUTE);
    const { stepIndex } = questions[0];
    run.act('answer', { runId: 'slow', lessonId, stepIndex, correct: true });
    expect(statsOf(run).pop().minutes).toBe(2);
  });
});
