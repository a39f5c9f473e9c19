import { buildContent } from '../../../scripts/content/build.js';
import { buildWeb } from '../../../scripts/web/index.js';

export default async () => {
  await buildContent({ log: console.log });
  await buildWeb({ log: console.log });
};
