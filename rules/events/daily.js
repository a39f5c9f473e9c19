import { tickPart } from '../dailySet.js';
import { XP } from '../xp.js';

export const prayerDone = {
  apply: turn => {
    if (!('prayer' in turn.day().parts)) {
      turn.pay(XP.prayer);
      turn.count('prayers');
    }
    tickPart(turn, 'prayer');
  },
};

export const heroViewed = {
  apply: turn => tickPart(turn, 'hero'),
};
