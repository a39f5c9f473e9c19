import path from 'node:path';
import { LANGUAGES } from '../../rules/languages.js';
import { BUILD } from '../../scripts/paths.js';
import { expectTidy } from './support/audit.js';
import { literally } from './support/controls.js';
import { openLearner } from './support/learner.js';
import { restart } from './support/restart.js';
import { expect, test } from './support/test.js';
import { tourLesson, tourMe, tourSignUp, tourToday } from './support/tours.js';
import { ASSETS_WITHOUT_BIBLES } from './support/withoutBibles.js';

const PHONE_LOCALES = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-MX',
  fr: 'fr-FR',
  it: 'it-IT',
  pt: 'pt-BR',
  ja: 'ja-JP',
  ko: 'ko-KR',
  zh: 'zh-Hans-CN',
  tl: 'fil',
};

// Runs in the page.
const allWords = () =>
  [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label]')].map(one => one.ariaLabel),
  ].join('\n');

/** Gives a `look` that checks a screen's text, and saves its picture. */
const proofreader = (page, { strings }, folder) => {
  const areas = Object.keys(strings).map(literally).join('|');
  const raw = new RegExp(
    `\\b(${areas})\\.\\w+|{{.*}}|\\bundefined|\\bNaN`,
    'g',
  );
  return async name => {
    await expectTidy(page, name);
    expect((await page.evaluate(allWords)).match(raw), name).toBeNull();
    await page.screenshot({
      path: path.join(BUILD, 'screenshots', folder, `${name}.png`),
    });
  };
};

const languagesFetched = ({ requested }) => [
  ...new Set(
    requested.flatMap(url => url.match(/(?<=^\/content\/text\/)\w+/) ?? []),
  ),
];

// Every screen is then still when its picture is taken.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [language, { name, locale, edition }] of Object.entries(LANGUAGES)) {
  test.describe(name, () => {
    test.use({ language, locale: PHONE_LOCALES[language] });

    test('opens in the phone’s language, and teaches from its Bible', async ({
      visitor,
      page,
      site,
    }) => {
      const look = proofreader(page, visitor, language);
      await expect(page.locator('html')).toHaveAttribute('lang', locale);
      await tourSignUp(visitor, look);
      await tourLesson(visitor, async (screen, step) => {
        if (step?.type === 'verse') {
          expect(step.verse.edition.id).toBe(edition);
          await expect(visitor.shown(step.verse.text)).toBeVisible();
        }
        await look(screen);
      });
      await expect(visitor.xp(90)).toBeVisible();
      await tourToday(visitor, look);
      await tourMe(visitor, look);
      expect(languagesFetched(site)).toEqual([language]);
    });

    test.describe('built from an empty mirror', () => {
      test.use({ assets: ASSETS_WITHOUT_BIBLES });

      test('plays the first lesson with English verses', async ({
        visitor,
        page,
        site,
      }) => {
        const look = proofreader(page, visitor, `${language}-without-bibles`);
        const bible = visitor.library.edition(edition);
        const isMissing = language !== 'en';
        const notice = visitor.text('bibles.showingEnglish', bible);
        await visitor.signUp();
        await tourLesson(visitor, async (screen, step) => {
          if (step?.type === 'verse') {
            expect(step.verse.edition.id).toBe(LANGUAGES.en.edition);
            await expect(visitor.shown(step.verse.text)).toBeVisible();
            await expect(notice).toBeVisible({ visible: isMissing });
          }
          if (step?.exercise && isMissing) {
            const { tiles, answer } = step.exercise;
            const foreign = (tiles ?? [answer]).filter(
              word => !step.story.includes(word),
            );
            expect(foreign).toEqual([]);
            await expect(visitor.text('lesson.asTheStory')).toBeVisible();
          }
          await look(screen);
        });
        await expect(visitor.xp(90)).toBeVisible();
        expect(languagesFetched(site)).toEqual([language]);
      });
    });
  });
}

test.describe('changing language', () => {
  test.use({ serviceWorkers: 'allow' });

  test('shows at once, brings its Bible, and is kept', async ({
    learner,
    network,
    page,
    site,
  }) => {
    await network.stored();
    expect(languagesFetched(site)).toEqual(['en']);

    const korean = await openLearner(page, { url: site.url, language: 'ko' });
    await learner.openFromMe('settings.title');
    await learner.choose('settings.language', LANGUAGES.ko.name);
    await expect(korean.row(korean.t('bibles.title'))).toContainText(
      korean.library.edition(LANGUAGES.ko.edition).name,
    );
    await korean.back();
    await korean.tab('today').click();
    const [card] = await korean.startLesson('gen-creation');
    await korean.play([card]);

    await restart(page);
    await expect(korean.heading('tabs.today')).toBeVisible();
    expect(languagesFetched(site)).toEqual(['en', 'ko']);
  });
});
