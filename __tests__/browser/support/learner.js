import { PASSWORD } from '../../server/client.js';
import { openContent } from './content.js';
import { controlsOf } from './controls.js';
import { stepPlayerOf } from './steps.js';

export const NEWCOMER = {
  displayName: 'Ana',
  email: 'ana@example.com',
  password: PASSWORD,
};

/**
 * Someone who uses the app at `url` on a Playwright page. The other options, which
 * go to openContent, say which language and Bible they see.
 */
export const openLearner = async (page, { url, ...shown }) => {
  const content = await openContent(shown);
  const { t } = content;
  const controls = controlsOf(page, t);
  const player = stepPlayerOf(page, t, controls);
  const { button, field, heading, option, row, tab } = controls;

  const open = () => page.goto(url);

  /** Picks an option of a row that opens a list. */
  const choose = async (key, title) => {
    await row(t(key)).click();
    await option(title).click();
    await controls.sheet(key).waitFor({ state: 'hidden' });
  };

  const fillCredentials = async ({ email, password = PASSWORD }) => {
    await field('welcome.email').fill(email);
    await field('welcome.password').fill(password);
  };

  /** From the first page of signing up to its last. */
  const introduce = async displayName => {
    await field('welcome.name').fill(displayName);
    await choose('welcome.tradition', t('traditions.exploring'));
    await button('common.continue').click();
    await heading('welcome.pages.goal').waitFor();
    await button('common.continue').click();
  };

  const openFromMe = async key => {
    await tab('me').click();
    await row(t(key)).click();
  };

  return {
    ...content,
    ...controls,
    ...player,
    open,
    choose,
    fillCredentials,
    introduce,
    openFromMe,
    back: () => button('common.back').click(),

    /** From Welcome to Today, as a new account. */
    signUp: async changes => {
      const person = { ...NEWCOMER, ...changes };
      await button('welcome.start').click();
      await introduce(person.displayName);
      await fillCredentials(person);
      await button('welcome.create').click();
      await heading('tabs.today').waitFor();
    },

    /** From Welcome to Today. */
    signIn: async person => {
      await button('welcome.haveAccount').click();
      await fillCredentials(person);
      await button('welcome.signIn').click();
      await heading('tabs.today').waitFor();
    },

    /** Opens Today's lesson, and gives its steps. */
    startLesson: async (lessonId, action) => {
      await controls.lessonCard(lessonId, action).click();
      await button('lesson.leave').waitFor();
      return content.stepsOf(lessonId);
    },

    /** Waits for the celebration of an occasion, and dismisses it. */
    celebrate: (occasion, values) =>
      player.proceed(controls.sheet(`celebrate.${occasion}.title`, values)),

    pray: async () => {
      await row(t('prayer.title')).click();
      await button('prayer.amen').click();
      await button('prayer.amen').waitFor({ state: 'hidden' });
    },
  };
};
