import { MINUTE } from '../../rules/dates.js';
import { event } from '../server/events.js';
import { missEvents } from './support/history.js';
import { openLearner } from './support/learner.js';
import { restart } from './support/restart.js';
import { expect, test } from './support/test.js';

const LESSON = 'gen-creation';

/** Plays the first lesson up to its first order step, and gives that step. */
const reachOrderStep = async learner => {
  const steps = await learner.startLesson(LESSON);
  const place = steps.findIndex(({ type }) => type === 'order');
  await learner.play(steps.slice(0, place));
  return steps[place];
};

test('a missed question costs a heart, shows its answer and verse, and returns at the end', async ({
  learner,
  account,
}) => {
  const [card, missed, ...rest] = await learner.startLesson(LESSON);
  await learner.play([card]);
  await learner.answer(missed, false);
  const { right, wrong } = missed.question;
  await expect(learner.hearts(4)).toBeVisible();
  await expect(learner.shown(missed.verse.text)).toBeVisible();
  for (const [look, text] of Object.entries({ right, wrong: wrong[0] })) {
    const name = learner.t(`lesson.option.${look}`, { text });
    await expect(learner.named('radio', name)).toBeVisible();
  }
  await learner.proceed();

  await learner.play(rest);
  await expect(learner.text('lesson.retry')).toBeVisible();
  await learner.play([missed]);
  await expect(learner.text('common.percent', { value: 86 })).toBeVisible();
  await expect.poll(account.progress).toMatchObject({ xp: 90, hearts: 4 });
});

test('a run resumes at the same step after leaving, and after a reload', async ({
  learner,
  page,
}) => {
  const steps = await learner.startLesson(LESSON);
  await learner.play(steps.slice(0, 2));
  await learner.button('lesson.leave').click();
  await learner.startLesson(LESSON, 'resume');
  expect(await learner.shownStep(steps)).toBe(steps[2]);

  await learner.play(steps.slice(2, 5));
  await restart(page);
  await expect(learner.xp(30)).toBeVisible();
  await learner.startLesson(LESSON, 'resume');
  expect(await learner.playOut(steps)).toEqual(steps.slice(5));
  await expect(learner.text('common.xpGained', { xp: 90 })).toBeVisible();
});

test('seeing the verse is free, and keeps the answer being built', async ({
  learner,
}) => {
  const [card, question] = await learner.startLesson(LESSON);
  await learner.play([card]);
  await learner.pick(question);
  await learner.button('lesson.seeVerse').click();
  await expect(learner.named('dialog', card.heading)).toContainText(
    card.verse.text,
  );
  await learner.button('common.close').click();

  await learner.check();
  await expect(learner.alert('common.xpGained', { xp: 10 })).toBeVisible();
  await expect(learner.hearts(5)).toBeVisible();
});

test('a double tap on Check pays once, and does not skip the feedback', async ({
  learner,
  account,
  page,
}) => {
  const [card, question] = await learner.startLesson(LESSON);
  await learner.play([card]);
  await learner.pick(question);
  // With the page's timers stopped, a busy machine cannot pull the taps apart.
  await page.clock.pauseAt(Date.now() + MINUTE);
  await learner.button('lesson.check').dblclick();
  await page.clock.resume();

  await expect.poll(account.progress).toMatchObject({ xp: 10 });
  await expect(learner.button('common.continue')).toBeEnabled();
  await expect(learner.alert('common.xpGained', { xp: 10 })).toBeVisible();
  await learner.button('lesson.leave').click();
  await expect(learner.xp(10)).toBeVisible();
});

test('tiles survive being added and removed 20 times, and a misplaced one can be mended', async ({
  learner,
}) => {
  const { tiles } = (await reachOrderStep(learner)).exercise;
  const offered = learner.bank.getByRole('button');
  const placed = learner.tray.getByRole('button');
  const dealt = await offered.allTextContents();
  for (let round = 0; round < 20; round++) {
    await learner.tile(tiles[round % tiles.length]).click();
    await placed.click();
  }
  await expect(offered).toHaveText(dealt);
  await expect(learner.button('lesson.check')).toBeDisabled();

  const last = tiles[tiles.length - 1];
  await learner.placeTiles([tiles[0], last, ...tiles.slice(1, -1)]);
  await learner.button('lesson.placedTile', { word: last, place: 2 }).click();
  await learner.placeTiles([last]);
  await expect(placed).toHaveText(tiles);
  await learner.check();
  await expect(learner.hearts(5)).toBeVisible();
});

for (const end of ['first', 'last']) {
  test(`Genesis 1:1 in the KJV is right when each "the" is the ${end} on offer`, async ({
    account,
    page,
    site,
  }) => {
    const translation = 'KJV';
    await account.seed([event('profileChanged', { changes: { translation } })]);
    const learner = await openLearner(page, { url: site.url, translation });
    await learner.open();
    await learner.signIn(account);
    const { tiles } = (await reachOrderStep(learner)).exercise;
    expect(tiles.filter(word => word === 'the')).toHaveLength(3);

    for (const word of tiles) {
      await learner.named('button', word, learner.bank)[end]().click();
    }
    await learner.check();
    await expect(learner.hearts(5)).toBeVisible();
  });
}

test('a heart comes back on the live timer, and the lesson goes on', async ({
  account,
  visitor,
  clock,
}) => {
  await account.seed(missEvents(visitor.catalog.lesson(LESSON), 5));
  await visitor.signIn(account);
  const [card, question] = await visitor.startLesson(LESSON);
  const sheet = visitor.sheet('hearts.none');
  const timer = sheet.getByRole('timer');
  await expect(timer).not.toHaveText(await timer.textContent());

  await clock.advance(20 * MINUTE);
  await expect(timer).toContainText(/0\d:\d\d/);
  await clock.advance(10 * MINUTE);
  await expect(sheet).toBeHidden();
  await expect(visitor.hearts(1)).toBeVisible();
  await visitor.play([card, question]);
  await expect.poll(account.progress).toMatchObject({ hearts: 1, xp: 10 });
});

test('a phone’s clock put three hours ahead wins no heart', async ({
  account,
  visitor,
  clock,
  page,
}) => {
  await account.seed(missEvents(visitor.catalog.lesson(LESSON), 5));
  await visitor.signIn(account);
  await clock.setPage(Date.now() + 180 * MINUTE);
  await restart(page);
  await visitor.pray();

  await expect.poll(account.progress).toMatchObject({ hearts: 0, xp: 5 });
  await expect(visitor.hearts(0)).toBeVisible();
});
