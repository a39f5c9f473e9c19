import { z } from 'zod';
import { LANGUAGE_CODES } from './languages.js';

// Forms and the server share these schemas. Each error is a refusal's code.

export const DAILY_GOALS = [50, 100, 150, 200];

export const TRADITIONS = [
  'catholic',
  'orthodox',
  'anglican',
  'lutheran',
  'reformed',
  'methodist',
  'baptist',
  'pentecostal',
  'evangelical',
  'adventist',
  'nondenominational',
  'exploring',
  'other',
];

export const REPORT_REASONS = ['wrongAnswer', 'typo', 'translation', 'other'];
export const REPORT_LENGTH = 500;

/** Counts characters, so that 𠮷 or an emoji is one and not two. */
export const lengthOf = text => [...text].length;

const between = (min, max) => text =>
  lengthOf(text) >= min && lengthOf(text) <= max;

// Controls, and the marks that would reverse the text around them.
const INVISIBLE = /[^\P{Cc}\n\t]|[\u200b\u202a-\u202e\u2066-\u2069]/gu;

const tidy = text =>
  text.normalize('NFC').replace(/\r\n?/g, '\n').replace(INVISIBLE, '').trim();

const text = (code, clean) => z.string(code).overwrite(clean);

export const email = text('email_invalid', typed =>
  tidy(typed.normalize('NFKC')).replace(/。/g, '.').toLowerCase(),
).pipe(z.email('email_invalid').max(254, 'email_invalid'));

// Full-width letters sign in like their plain forms.
const password = text('password_missing', typed => typed.normalize('NFKC'));

const profile = z.object({
  displayName: text('name_length', typed =>
    tidy(typed).replace(/\s+/g, ' '),
  ).refine(between(2, 30), 'name_length'),
  language: z.enum(LANGUAGE_CODES, 'language_invalid'),
  tradition: z.enum(TRADITIONS, 'tradition_invalid'),
  dailyGoal: z.literal(DAILY_GOALS, 'goal_invalid'),
});

export const signUpInput = z.object({
  email,
  password: password.refine(between(8, 128), 'password_length'),
  ...profile.shape,
});

export const signInInput = z.object({
  email,
  password: password.refine(between(1, 128), 'password_missing'),
});

export const editionId = z.string().regex(/^[A-Z0-9]{2,16}$/);

export const profileChanges = profile
  .extend({ translation: editionId })
  .partial();

export const reportInput = z.object({
  reason: z.enum(REPORT_REASONS, 'reason_missing'),
  text: text('report_too_long', tidy)
    .refine(between(0, REPORT_LENGTH), 'report_too_long')
    .default(''),
});

/** Minutes east of UTC. */
export const utcOffset = z.int().min(-720).max(840);

/** A name that we or a phone made up, such as a lesson's or a run's. */
export const identifier = z.string().regex(/^[\w.-]{1,64}$/);
