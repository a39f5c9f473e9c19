import { isQuestion } from '../../../rules/catalog.js';

// Each tour walks through some screens, and awaits `look(name)` on every one.

/** From Welcome to Today, as a new account. */
export const tourSignUp = async (learner, look) => {
  const { t, button, field, row } = learner;
  await button('welcome.start').waitFor();
  await look('welcome');
  await button('welcome.start').click();
  await button('common.continue').click();
  await learner.alert('refusals.name_length').waitFor();
  await look('about-you');
  await field('welcome.name').fill('Ana');
  await row(t('welcome.tradition')).click();
  await learner.sheet('welcome.tradition').waitFor();
  await look('traditions');
  await learner.option(t('traditions.other')).click();
  await button('common.continue').click();
  await learner.heading('welcome.pages.goal').waitFor();
  await look('goal');
  await button('common.continue').click();
  await learner.fillCredentials({ email: 'ana@example.com' });
  await look('account');
  await button('welcome.create').click();
  await learner.heading('tabs.today').waitFor();
  await look('today');
};

/** The first lesson, from Today and back, with its first question missed once. */
export const tourLesson = async (learner, look) => {
  const steps = await learner.startLesson(learner.catalog.lessons[0].id);
  const missed = steps.find(isQuestion);
  for (const [turn, step] of [...steps, missed].entries()) {
    const name = `step-${turn + 1}-${step.type}`;
    await look(name, step);
    if (isQuestion(step)) {
      await learner.answer(step, turn !== missed.stepIndex);
      await look(`${name}-marked`, step);
    }
    await learner.proceed();
  }
  await learner.heading('finish.lesson').waitFor();
  await look('finish');
  await learner.proceed();
};

const visitorsOf = (learner, look) => ({
  sheet: async (name, opener) => {
    await opener.click();
    await learner.button('common.close').waitFor();
    await look(name);
    await learner.button('common.close').click();
  },
  screen: async (name, opener, title, inside) => {
    await opener.click();
    await learner.named('heading', title).first().waitFor();
    await look(name);
    await inside?.();
    await learner.back();
  },
});

/** What Today, the journey and the reader lead to, after a free learner's first lesson. */
export const tourToday = async (learner, look) => {
  const { t, row } = learner;
  const { sheet, screen } = visitorsOf(learner, look);
  const name = t('heroes.noah.name');
  await sheet('streak', learner.streak(1));
  await screen('prayer', row(t('prayer.title')), t('prayer.title'));
  await screen('hero', row(t('today.nextHero', { name })), name);
  await look('today-under-way');

  await learner.tab('journey').click();
  await learner.heading('tabs.journey').waitFor();
  await look('journey');
  const book = t('books.GEN');
  const total = learner.catalog.lessonsOf('GEN').length;
  const progress = t('journey.lessonsDone', { done: 1, total });
  const stop = learner.button('journey.book.open', { book, progress });
  await screen('book', stop, book);

  await learner.tab('bible').click();
  await learner.row('2').click();
  await learner.button('reader.listen').waitFor();
  await look('reader');
  await learner.button('reader.deselect').click();
  await sheet('go-to', learner.button('reader.goTo.title'));
  const passage = t('references.chapter', { book, chapter: 1 });
  await sheet('books', learner.button('reader.choosePassage', { passage }));
};

/** What Me leads to, for a free learner. */
export const tourMe = async (learner, look) => {
  const { t, row, button } = learner;
  const { sheet, screen } = visitorsOf(learner, look);
  const visit = (name, key, inside) =>
    screen(name, row(t(key)), t(key), inside);
  const family = t('badges.families.lessons.name');

  await learner.tab('me').click();
  await learner.heading('tabs.me').waitFor();
  await look('me');
  await visit('heroes', 'hero.title');
  await visit('badges', 'badges.title', () =>
    sheet('badge', row(t('badges.name', { family, tier: 'I' }))),
  );
  await visit('statistics', 'stats.title');
  await visit('paywall', 'premium.title', () =>
    sheet('grown-up-check', button('premium.buy')),
  );
  await visit('settings', 'settings.title', async () => {
    await sheet('languages', row(t('settings.language')));
    await sheet('bibles', row(t('bibles.title')));
    await sheet('goals', row(t('goals.title')));
    await sheet('sign-out', row(t('settings.signOut')));
    await visit('credits', 'credits.title');
  });
};
