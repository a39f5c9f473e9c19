import { levelOf } from '../../../rules/xp.js';

/** A pattern for this text, with white space as an accessible name has it. */
export const literally = text =>
  text
    .trim()
    .replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
    .replace(/\s+/g, '\\s+');

/** Finds controls by role and name, as a screen reader does. */
export const controlsOf = (page, t) => {
  const named = (role, name, within = page) =>
    within.getByRole(role, { name, exact: true });
  const shown = text =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const byKey = role => (key, values) => named(role, t(key, values));
  const byTitle = role => title =>
    page.getByRole(role, { name: new RegExp(`^${literally(title)}(\\s|$)`) });

  return {
    named,
    button: byKey('button'),
    heading: byKey('heading'),
    field: byKey('textbox'),
    sheet: byKey('dialog'),
    tab: name => named('tab', t(`tabs.${name}`)),
    shown,
    text: (key, values) => shown(t(key, values)),
    alert: (key, values) =>
      page.getByRole('alert').filter({ hasText: t(key, values) }),

    /** A card, or an option, whose name goes on after this title. */
    row: byTitle('button'),
    option: byTitle('radio'),

    /** Today's lesson card; `action` is `start`, `resume` or `review`. */
    lessonCard: (lessonId, action = 'start') =>
      byTitle('button')(
        `${t(`today.${action}`)} ${t(`lessons.${lessonId}.title`)}`,
      ),

    hearts: count => named('button', t('hearts.count', { count })),
    streak: count => named('button', t('streak.count', { count })),

    /** Today's level bar, if it stands for this total of XP. */
    xp: total => {
      const { level, earned } = levelOf(total);
      return named('progressbar', t('today.level', { level })).and(
        page.locator(`[aria-valuenow="${earned}"]`),
      );
    },
  };
};
