import { writeFileSync } from 'node:fs';
import prettier from 'prettier';

/** Writes a generated file as the lint step wants it. */
export const writeFormatted = (file, source) => {
  const style = prettier.resolveConfig.sync(file);
  writeFileSync(file, prettier.format(source, { ...style, filepath: file }));
  console.log(file);
};
