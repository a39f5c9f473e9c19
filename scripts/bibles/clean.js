const tidy = text =>
  text
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');

const CLEANERS = { KJV: text => text.replace(/[#[\]]/g, '') };

export const cleanBook = (editionId, bookId, rows) =>
  rows.map(row => ({
    ...row,
    text: tidy(CLEANERS[editionId]?.(row.text) ?? row.text),
  }));
