import path from 'node:path';
import { foldersOf } from '../bibles/folders.js';
import { buildBibles } from '../bibles/index.js';
import { buildFonts } from '../fonts/index.js';
import { BUILT_CONTENT } from '../paths.js';
import { whenStale } from '../whenStale.js';
import { RECIPE } from './recipe.js';

const OUTPUTS = ['catalog.json', 'bookNames.json', 'text', 'passages'];

const buildLessons = ({ log }) => {
  const { outDir, importDir } = foldersOf();
  return whenStale(
    {
      name: 'lessons',
      inputs: [...RECIPE, 'content', 'src/ui/art', outDir, importDir],
      outputs: OUTPUTS.map(name => path.join(BUILT_CONTENT, name)),
    },
    async () => {
      log('Building lessons…');
      // Imported late, so that a run with nothing stale does not wait for it.
      const { publishContent } = await import('./publish.js');
      await publishContent({ log });
    },
  );
};

/** Builds whatever is stale: Bibles, then lessons and strings, then fonts. */
export const buildContent = async ({
  download = true,
  log = () => {},
} = {}) => {
  await buildBibles({ download, log });
  await buildLessons({ log });
  await buildFonts({ log });
};
