import { expect, test } from '@playwright/test';
import { openContent } from './support/content.js';
import {
  ASSETS_WITHOUT_BIBLES,
  buildWithoutBibles,
} from './support/withoutBibles.js';

test('content builds from an empty mirror, with only the English Bibles', async () => {
  await buildWithoutBibles();
  const { library } = await openContent({ assets: ASSETS_WITHOUT_BIBLES });
  const installed = library.editions.filter(edition => edition.installed);
  expect(installed.map(({ id }) => id)).toEqual(['KJV', 'WEB']);
});
