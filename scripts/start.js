import { serve } from '../server/serve.js';
import { buildContent } from './content/build.js';
import { buildWeb } from './web/index.js';

await buildContent({ download: true, log: console.log });
await buildWeb({ log: console.log });
await serve({ ...process.env, LOCAL_MODE: '1' });
