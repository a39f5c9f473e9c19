import path from 'node:path';
import { readJson } from '../bibles/files.js';
import { BUILT_CONTENT } from '../paths.js';
import { isExercise } from './exercises/index.js';

const built = name => readJson(path.join(BUILT_CONTENT, `${name}.json`));

const describe = ({ tiles, before, answer, after, distractors }) =>
  tiles
    ? tiles.join(' | ')
    : `${before}[${[answer, ...distractors].join(' / ')}]${after}`;

const exercisesOf = (source, { id, book }) =>
  source === source.toLowerCase()
    ? built(`text/${source}/lessons/${book}`)[id].exercises
    : built(`passages/${source}/${book}`).exercises[id];

const print = (source, lesson) => {
  const exercises = exercisesOf(source, lesson);
  console.log(`\n${lesson.id}`);
  lesson.steps.forEach((step, index) => {
    if (isExercise(step)) {
      const line = exercises[index]
        ? describe(exercises[index]).replaceAll('\n', ' ')
        : `(no ${step.type}: the story line is used)`;
      console.log(`  ${step.ref} ${line}`);
    }
  });
};

const [source, book] = process.argv.slice(2);
const { lessons, editions } = built('catalog');
const sources = [
  ...editions.filter(({ installed }) => installed).map(({ id }) => id),
  ...Object.keys(built('bookNames')),
];

if (sources.includes(source)) {
  lessons
    .filter(lesson => !book || lesson.book === book)
    .forEach(lesson => print(source, lesson));
} else {
  console.error('Usage: npm run -s content:exercises -- <source> [book]');
  console.error(`The source is one of: ${sources.join(' ')}`);
  process.exitCode = 1;
}
