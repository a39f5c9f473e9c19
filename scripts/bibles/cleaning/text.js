/** One space between words, none around lines, and no empty line. */
export const tidy = text =>
  text
    .split('\n')
    .map(line => line.replace(/[ \t\r]+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');

/** A cleaning step that applies `[pattern, replacement]` pairs to every verse. */
export const replacing =
  (...pairs) =>
  rows =>
    rows.map(row => ({
      ...row,
      text: tidy(
        pairs.reduce(
          (text, [pattern, replacement]) => text.replace(pattern, replacement),
          row.text,
        ),
      ),
    }));
