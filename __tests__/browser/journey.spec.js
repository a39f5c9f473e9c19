import { expectAccessible } from './support/audit.js';
import { PHONES } from './support/chromium.js';
import { lessonEvents } from './support/history.js';
import { expect, test } from './support/test.js';

const bookName = ({ t }, book) => t(`books.${book}`);

const stop = (learner, book) => learner.row(`${bookName(learner, book)}:`);

const heroTile = (learner, id, status) =>
  learner.button(`hero.tile.${status}`, {
    name: learner.t(`heroes.${id}.name`),
  });

const finish = (account, lessons) =>
  account.seed(lessons.flatMap(lessonEvents), 1);

const buyPremium = async (page, learner) => {
  await learner.button('premium.buy').click();
  const sum = page.getByRole('textbox');
  const [a, b] = (await sum.getAttribute('aria-label')).match(/\d+/g);
  await sum.fill(String(a * b));
  await learner.button('common.continue').click();
  await expect(learner.alert('premium.welcome')).toBeVisible();
};

test('check 3: a free learner who taps Exodus on the map gets the paywall', async ({
  learner,
}) => {
  await learner.tab('journey').click();
  await learner
    .button('journey.book.locked', { book: bookName(learner, 'EXO') })
    .click();
  await expect(learner.button('premium.buy')).toBeVisible();
});

test('check 11: a purchase unlocks every hero, and hearts show ∞', async ({
  page,
  learner,
}) => {
  await learner.openFromMe('hero.title');
  await expect(heroTile(learner, 'noah', 'locked')).toBeVisible();
  await learner.back();
  await learner.row(learner.t('premium.title')).click();
  await buyPremium(page, learner);

  await learner.row(learner.t('hero.title')).click();
  for (const { id } of learner.catalog.heroes) {
    // The list draws more as it is scrolled.
    await heroTile(learner, id, 'unlocked').first().scrollIntoViewIfNeeded();
  }
  await learner.back();
  await learner.tab('today').click();
  await expect(learner.button('hearts.unlimited')).toContainText('∞');
});

test('a book lists its lessons, which open in order', async ({
  account,
  visitor,
}) => {
  const { t, catalog } = visitor;
  const [first, second, third] = catalog.lessons;
  const lessonRow = ({ id }) => visitor.row(t(`lessons.${id}.title`)).first();
  await finish(account, [first]);
  await visitor.signIn(account);

  await visitor.tab('journey').click();
  await stop(visitor, 'GEN').click();
  await expect(lessonRow(first)).toContainText('100%');
  await expect(visitor.text(`lessons.${third.id}.title`)).toBeVisible();
  await expect(lessonRow(third)).toHaveCount(0);

  await lessonRow(second).click();
  const [card] = await visitor.stepsOf(second.id);
  await expect(visitor.named('heading', card.heading)).toBeVisible();
});

test('the map opens at the learner’s place', async ({
  page,
  account,
  visitor,
}) => {
  await account.buyPremium();
  await account.seed(lessonEvents(visitor.catalog.lessonsOf('MRK')[0]));
  await visitor.signIn(account);

  await visitor.tab('journey').click();
  await expect(stop(visitor, 'MRK')).toBeInViewport();
  await expect(stop(visitor, 'GEN')).not.toBeInViewport();

  await stop(visitor, 'MRK').hover();
  await page.mouse.wheel(0, -20_000);
  await expect(stop(visitor, 'GEN')).toBeInViewport();
});

test('a hero earned without Premium waits, and a purchase frames them in gold', async ({
  page,
  account,
  visitor,
}) => {
  const { t, catalog } = visitor;
  const hero = catalog.heroes.find(({ premium }) => premium);
  const last = catalog.lessons.findLastIndex(({ id }) =>
    hero.lessons.includes(id),
  );
  const lesson = catalog.lessons[last];
  await finish(account, catalog.lessons.slice(0, last));
  await visitor.signIn(account);
  await expect(visitor.shown(/^Next badge: /)).toBeVisible();

  await visitor.play(await visitor.startLesson(lesson.id));
  await expect(visitor.text('finish.waitingHero').first()).toBeVisible();
  await visitor.proceed();
  await expect(
    visitor.sheet('celebrate.waitingHero.title', {
      name: t(`heroes.${hero.id}.name`),
    }),
  ).toBeVisible();
  await expect.poll(async () => (await account.progress()).streak).toBe(2);
  await page.reload();

  await visitor.openFromMe('hero.title');
  await heroTile(visitor, hero.id, 'waiting').click();
  await visitor.button('hero.premium').click();
  await buyPremium(page, visitor);
  await expect(visitor.text('hero.status.earned')).toBeVisible();
});

test('a hero’s passage opens in the reader', async ({ learner }) => {
  await learner.openFromMe('hero.title');
  await heroTile(learner, 'noah', 'locked').click();
  await learner.named('button', 'Genesis 6–9').click();
  await expect(learner.row('5')).toBeInViewport();
  await expect(learner.button('reader.listen')).toBeVisible();
});

test('a badge shows on the finish screen, then in the list, and can be shared', async ({
  page,
  learner,
}) => {
  await learner.play(await learner.startLesson(learner.catalog.lessons[0].id));
  await expect(
    learner.text('badges.new', { name: 'Explorer I' }),
  ).toBeVisible();
  await learner.proceed();

  await learner.openFromMe('badges.title');
  await expect(learner.row('Explorer II')).toHaveAccessibleName(/1 \/ 3$/);
  await learner.row('Explorer I').click();
  const download = page.waitForEvent('download');
  await learner.button('badges.share').click();
  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test('statistics need Premium, and chart what was played', async ({
  page,
  account,
  visitor,
}) => {
  await finish(account, visitor.catalog.lessons.slice(0, 2));
  await visitor.signIn(account);
  await visitor.openFromMe('stats.title');
  await expect(visitor.text('stats.locked')).toBeVisible();

  await visitor.button('premium.buy').click();
  await buyPremium(page, visitor);
  await expect(visitor.named('img', 'Week of February 8: 180')).toBeVisible();
});

for (const [size, viewport] of Object.entries(PHONES)) {
  test.describe(`on a ${size} phone`, () => {
    test.use({ viewport });

    test('the map, a book, heroes, badges and statistics are accessible', async ({
      page,
      account,
      visitor,
    }) => {
      await finish(account, visitor.catalog.lessons.slice(0, 8));
      await account.buyPremium();
      await visitor.signIn(account);

      await visitor.tab('journey').click();
      await expectAccessible(page, 'map');
      await stop(visitor, 'GEN').click();
      await expectAccessible(page, 'book');
      await visitor.back();

      for (const screen of ['hero.title', 'stats.title', 'badges.title']) {
        await visitor.openFromMe(screen);
        await expectAccessible(page, screen);
        await visitor.back();
      }
      await visitor.openFromMe('badges.title');
      await visitor.row('Explorer I').click();
      await expectAccessible(page, 'badge');
    });
  });
}
