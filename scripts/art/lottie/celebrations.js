import { animation } from './document.js';
import { hero } from './hero.js';
import { lesson } from './lesson.js';
import { level } from './level.js';
import { set } from './set.js';
import { streak } from './streak.js';

/** Each celebration's Lottie document, by name. */
export const celebrations = () =>
  Object.entries({ set, level, hero, streak, lesson }).map(([name, layers]) => [
    name,
    animation(name, layers()),
  ]);
