import { event } from '../server/events.js';
import { expectAccessible } from './support/audit.js';
import { PHONES } from './support/chromium.js';
import { lessonEvents, missEvents, prayerEvents } from './support/history.js';
import { expect, test as base } from './support/test.js';
import { tourLesson, tourMe, tourSignUp, tourToday } from './support/tours.js';

const test = base.extend({
  look: ({ page }, provide) => provide(name => expectAccessible(page, name)),
});

for (const viewport of Object.values(PHONES)) {
  test.describe(`accessible and tidy at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('signing in and signing up', async ({ visitor, look }) => {
      await visitor.row(visitor.t('settings.language')).click();
      await look('languages');
      await visitor.button('common.close').click();
      await visitor.button('welcome.haveAccount').click();
      await visitor.button('welcome.signIn').click();
      await expect(visitor.alert('refusals.email_invalid')).toBeVisible();
      await look('sign-in');
      await visitor.back();
      await tourSignUp(visitor, look);
    });

    test('a lesson', async ({ learner, look }) => {
      await tourLesson(learner, look);
    });

    test('a lesson’s sheets', async ({ account, visitor, look }) => {
      await account.seed(missEvents(visitor.catalog.lessons[0], 4));
      await visitor.signIn(account);
      const [card, question] = await visitor.startLesson('gen-creation');
      await visitor.play([card]);
      for (const [name, opener] of Object.entries({
        verse: visitor.button('lesson.seeVerse'),
        report: visitor.button('report.title'),
        hearts: visitor.hearts(1),
      })) {
        await opener.click();
        await expect(visitor.button('common.close')).toBeVisible();
        await look(name);
        await visitor.button('common.close').click();
      }
      await visitor.play([question], false);
      await expect(visitor.sheet('hearts.none')).toBeVisible();
      await look('no hearts');
    });

    test('the tabs, and all that they lead to', async ({
      account,
      visitor,
      look,
    }) => {
      await account.seed(lessonEvents(visitor.catalog.lessons[0]));
      await visitor.signIn(account);
      await tourToday(visitor, look);
      await tourMe(visitor, look);
    });

    test('a quiz’s finish, a celebration and Premium’s charts', async ({
      account,
      visitor,
      look,
    }) => {
      const { t, catalog } = visitor;
      await account.buyPremium();
      await account.seed([
        ...lessonEvents(catalog.lessons[0]),
        ...prayerEvents(),
        event('heroViewed'),
      ]);
      await visitor.signIn(account);
      await visitor.row(t('today.quiz')).click();
      await visitor.playOut(await visitor.stepsOf('gen-creation'));
      await look('quiz finish');
      await visitor.proceed();
      await visitor.celebrate('level', { level: 2 });
      await look('celebration');
      await visitor.celebrate('dailySet');
      await look('set complete');
      await visitor.openFromMe('stats.title');
      await expect(visitor.heading('stats.xp')).toBeVisible();
      await look('charts');
    });
  });
}
