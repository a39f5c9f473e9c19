import { isQuestion } from '../../rules/catalog.js';
import { lessonEvents, missEvents, prayerEvents } from './support/history.js';
import { expect, test } from './support/test.js';
import { phoneOf, signIn } from '../server/client.js';
import { NEWCOMER } from './support/learner.js';

test('1. a newcomer’s first lesson pays 10 XP an answer and 20 more, and starts a streak', async ({
  visitor,
  site,
}) => {
  await visitor.signUp();
  await expect(visitor.xp(0)).toBeVisible();
  const steps = await visitor.startLesson('gen-creation');
  await visitor.play(steps);

  const xp = 10 * steps.filter(isQuestion).length + 20;
  await expect(visitor.heading('finish.lesson')).toBeVisible();
  await expect(visitor.text('common.xpGained', { xp })).toBeVisible();
  await expect(visitor.text('common.percent', { value: 100 })).toBeVisible();
  await visitor.proceed();
  await expect(visitor.xp(xp)).toBeVisible();
  await expect(visitor.streak(1)).toBeVisible();
  await expect(visitor.hearts(5)).toBeVisible();

  const { body } = await signIn(site.url, NEWCOMER.email);
  await expect
    .poll(async () => (await phoneOf(site.url, body).sync()).progress)
    .toMatchObject({ xp, streak: 1 });
});

test('2. losing the last heart blocks the lesson, with a timer of about 30:00', async ({
  account,
  visitor,
  clock,
}) => {
  await account.seed(missEvents(visitor.catalog.lessons[0], 4));
  await clock.advance(10 * 60_000);
  await visitor.signIn(account);
  await expect(visitor.hearts(1)).toBeVisible();
  const [card, question] = await visitor.startLesson('gen-creation');
  await visitor.play([card, question], false);

  const sheet = visitor.sheet('hearts.none');
  await expect(sheet.getByRole('timer')).toContainText(/30:00|2[7-9]:\d\d/);
  await expect(visitor.button('hearts.offer')).toBeVisible();
  await visitor.button('hearts.wait').click();
  await expect(visitor.heading('tabs.today')).toBeVisible();
  await expect(visitor.hearts(0)).toBeVisible();
  await expect.poll(account.progress).toMatchObject({ hearts: 0, xp: 0 });

  await visitor.lessonCard('gen-creation', 'resume').click();
  await expect(sheet).toBeVisible();
});

test('4. the whole daily set is celebrated, pays 25 XP, and makes the next answer worth 15', async ({
  account,
  visitor,
}) => {
  const { t, catalog } = visitor;
  await account.seed(lessonEvents(catalog.lessons[0]));
  await visitor.signIn(account);
  const { xp: afterLesson } = await account.progress();

  await visitor.row(t('today.quiz')).click();
  await visitor.playOut(await visitor.stepsOf('gen-creation'));
  await visitor.proceed();
  await visitor.celebrate('level', { level: 2 });
  await visitor.pray();
  const beforeBonus = afterLesson + 65 + 5;
  await expect(visitor.xp(beforeBonus)).toBeVisible();

  await visitor
    .row(t('today.nextHero', { name: t('heroes.noah.name') }))
    .click();
  await visitor.back();
  await visitor.celebrate('dailySet');
  await expect(visitor.xp(beforeBonus + 25)).toBeVisible();
  await expect(
    visitor.text('today.setDone', { multiplier: 1.5 }),
  ).toBeVisible();

  const [card, question] = await visitor.startLesson(catalog.lessons[1].id);
  await visitor.play([card]);
  await visitor.answer(question);
  await expect(visitor.alert('common.xpGained', { xp: 15 })).toBeVisible();
  await expect.poll(account.progress).toMatchObject({ xp: beforeBonus + 40 });
});

test('5. a streak of 4 shows as 0 two days after it was last kept', async ({
  account,
  visitor,
  clock,
  page,
}) => {
  for (const daysAgo of [4, 3, 2, 1]) {
    await account.seed(prayerEvents(), daysAgo);
  }
  await visitor.signIn(account);
  await expect(visitor.streak(4)).toBeVisible();

  await clock.advance(24 * 60 * 60_000);
  await page.reload();
  await visitor.streak(0).click();
  await expect(visitor.text('streak.longest', { count: 4 })).toBeVisible();
});
