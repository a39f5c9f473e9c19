import AxeBuilder from '@axe-core/playwright';
import fs from 'node:fs/promises';
import { PNG } from 'pngjs';
import { DAY } from '../../rules/dates.js';
import { restart } from './support/restart.js';
import { expect, test as base } from './support/test.js';

const readerOf = (page, learner) => {
  const { t, button, field, option, tab, library } = learner;
  const type = async reference => {
    await field('reader.goTo.label').fill(reference);
    await page.keyboard.press('Enter');
  };
  return {
    ...learner,
    type,
    verse: number => learner.row(String(number)),
    passage: passage => button('reader.choosePassage', { passage }),
    reopen: async () => {
      await restart(page);
      await tab('bible').click();
    },
    goTo: async reference => {
      await button('reader.goTo.title').click();
      await type(reference);
      await learner.sheet('reader.goTo.title').waitFor({ state: 'hidden' });
    },
    translate: async id => {
      await page
        .getByRole('button', {
          name: t('reader.chooseTranslation', { name: '' }),
        })
        .click();
      await option(library.edition(id).name).click();
    },
  };
};

const test = base.extend({
  isPremium: [true, { option: true }],
  reader: async ({ page, account, visitor, isPremium }, provide) => {
    if (isPremium) {
      await account.buyPremium();
    }
    await visitor.signIn(account);
    await visitor.tab('bible').click();
    await provide(readerOf(page, visitor));
  },
});

test.describe('a free learner', () => {
  test.use({ isPremium: false });

  test('reads Genesis, and meets the paywall beyond it', async ({ reader }) => {
    await expect(reader.verse(1)).toContainText('In the beginning');
    await expect(reader.button('reader.previous')).toBeDisabled();
    await reader.passage('Genesis 1').click();
    await reader.named('button', 'Genesis').click();
    await reader.named('button', 'Genesis 50').click();
    await reader.button('reader.next').click();
    await expect(reader.passage('Genesis 50')).toBeHidden();
    await reader.back();
    await reader.passage('Genesis 50').click();
    await reader.button('reader.lockedBook', { book: 'Exodus' }).click();
    await expect(reader.heading('premium.title')).toBeVisible();
  });
});

test('a book far down the list shows its first chapters', async ({
  reader,
}) => {
  await reader.goTo('Isaiah 9');
  await reader.passage('Isaiah 9').click();
  await reader.named('button', 'Isaiah').click();
  await expect(reader.named('button', 'Isaiah 1')).toBeInViewport();
});

test('pages turn across books', async ({ reader }) => {
  await reader.goTo('Matthew');
  await reader.button('reader.previous').click();
  await expect(reader.named('heading', 'Malachi 4')).toBeVisible();
  await reader.button('reader.next').click();
  await expect(reader.named('heading', 'Matthew 1')).toBeVisible();
});

test('the place outlasts a new size, translation and start', async ({
  reader,
}) => {
  const lamp = reader.verse(105);
  await reader.goTo('ps 119:105');
  await expect(lamp).toHaveAttribute('aria-pressed', 'true');
  await reader.verse(1).waitFor();
  await expect(lamp).toBeInViewport({ ratio: 0.9 });

  const later = reader.verse(150);
  await later.evaluate(node => node.scrollIntoView());
  await expect(lamp).not.toBeInViewport();
  await reader.button('reader.textSize').click();
  await reader.option(reader.t('reader.sizes.largest')).click();
  await expect(later).toBeInViewport({ ratio: 0.9 });
  await reader.translate('KJV');
  await expect(later).toContainText('draw nigh');
  await reader.reopen();
  await reader.verse(1).waitFor();
  await expect(later).toBeInViewport({ ratio: 0.9 });
  await expect(later.getByText('draw nigh')).toHaveCSS('font-size', '26px');
});

test('Jonah 1:17 is 2:1 in French', async ({ reader }) => {
  test.skip(!reader.library.edition('LSG').installed, 'LSG is not installed');
  await reader.goTo('Jonah 1:17');
  await expect(reader.verse(17)).toBeInViewport();
  await reader.translate('LSG');
  await expect(reader.named('heading', 'Jonah 2')).toBeVisible();
  await expect(reader.verse(1)).toContainText('grand poisson');
});

test('an omitted verse is a note', async ({ reader }) => {
  await reader.goTo('Acts 8:37');
  await expect(reader.text('reader.omitted')).toBeInViewport();
  await expect(reader.button('reader.share')).toBeHidden();
});

test('a remembered place locks when Premium ends', async ({
  reader,
  clock,
}) => {
  await reader.goTo('John 3');
  await reader.named('heading', 'John 3').waitFor();
  await clock.advance(20 * DAY);
  await reader.reopen();
  await expect(reader.named('heading', 'John 3')).toBeVisible();
  await clock.advance(360 * DAY);
  await expect(
    reader.heading('reader.locked.title', { book: 'John' }),
  ).toBeVisible();
  await expect(reader.verse(16)).toBeHidden();
  await reader.button('reader.locked.readFree').click();
  await expect(reader.named('heading', 'Genesis 1')).toBeVisible();
});

test('a typed reference is refused with its cause, and not while composing', async ({
  reader,
}) => {
  await reader.button('reader.goTo.title').click();
  const field = reader.field('reader.goTo.label');
  await field.fill('Genesis 2');
  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await reader.type('Hezekiah 1');
  await expect(
    reader.alert('reader.goTo.unknownBook', { name: 'Hezekiah' }),
  ).toBeVisible();
  await reader.type('Gen 51');
  await expect(
    reader.alert('reader.goTo.noChapter', {
      book: 'Genesis',
      chapter: 51,
      last: 50,
    }),
  ).toBeVisible();
  await reader.type('Gen 1:32');
  await expect(
    reader.alert('reader.goTo.noVerse', {
      passage: 'Genesis 1',
      verse: 32,
      last: 31,
    }),
  ).toBeVisible();
  await reader.button('common.close').click();
  await expect(reader.passage('Genesis 1')).toBeVisible();
});

test.describe('selecting', () => {
  test.use({ hasTouch: true });

  const withMouse = async (page, { x, y }, distance) => {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y);
    await page.mouse.up();
  };

  const withFinger = async (page, { x, y }, distance) => {
    const session = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await send('touchStart', [{ x, y }]);
    await send('touchMove', [{ x: x + distance, y }]);
    await send('touchEnd', []);
  };

  for (const drag of [withMouse, withFinger]) {
    test(`${drag.name}, 9 points is a tap and 12 is not`, async ({
      page,
      reader,
    }) => {
      const verse = reader.verse(1);
      const { x, y } = await verse.boundingBox();
      const point = { x: x + 100, y: y + 20 };
      // Each selection toggles, so a drag that counted would undo the tap.
      await drag(page, point, 12);
      await drag(page, point, 9);
      await expect(verse).toHaveAttribute('aria-pressed', 'true');

      await drag(page, point, 40);
      await verse.evaluate(node => node.click());
      await expect(verse).toHaveAttribute('aria-pressed', 'false');
    });
  }
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a verse is found, and shared as a picture', async ({
    page,
    reader,
    network,
  }) => {
    await network.stored();
    await network.cut();
    await reader.reopen();
    await reader.goTo('Jn 3.16');
    const download = page.waitForEvent('download');
    await reader.button('reader.share').click();
    const picture = PNG.sync.read(
      await fs.readFile(await (await download).path()),
    );
    const pixel = (x, y) => {
      const start = (y * picture.width + x) * 4;
      return picture.data.toString('hex', start, start + 3);
    };
    expect(picture.width).toBe(540);
    expect(pixel(45, 270)).toBe('fffbf0');
  });
});

test('axe finds nothing serious', async ({ page, reader }) => {
  const expectClean = async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      ),
    ).toEqual([]);
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await reader.verse(1).click();
  await expectClean();
  await reader.button('reader.deselect').click();
  await reader.passage('Genesis 1').click();
  await expectClean();
  await reader.named('button', 'Ruth').click();
  await reader.named('button', 'Ruth 4').waitFor();
  await expectClean();
});
