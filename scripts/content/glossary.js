/** An entry's forms: one English name may be two people, as in `サウル / サウロ`. */
export const formsOf = entry => entry.split(' / ');
