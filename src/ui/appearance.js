import { createContext } from 'react';

/** The code of the language that text is in, which picks its font. */
export const TextLanguage = createContext('en');

/** Whether the phone asks for reduced motion. */
export const CalmMotion = createContext(false);

/** How much of a screen's foot is covered by the floating tab bar. */
export const CoveredFoot = createContext(0);
