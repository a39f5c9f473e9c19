import { buildWeb } from './index.js';

await buildWeb({ log: console.log });
