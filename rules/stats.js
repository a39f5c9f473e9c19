import { EMPTY_DAY } from './dailySet.js';
import { addDays, MINUTE } from './dates.js';
import { RECENT_DAYS, recordKeys } from './records.js';

// A longer pause inside a run is the phone put down, not study.
const LONGEST_THOUGHT = 2 * MINUTE;

/** Counts the time since a run's last event as study. Gives the run, brought to now. */
export const clockRun = (turn, run) => {
  const pause = turn.time - (run.lastAt ?? turn.time);
  if (pause > 0) {
    turn.addToDay({ studyTime: Math.min(pause, LONGEST_THOUGHT) });
  }
  return { ...run, lastAt: Math.max(run.lastAt ?? 0, turn.time) };
};

const WEEK = [0, 1, 2, 3, 4, 5, 6];

const mondayOf = date => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

/** The recent weeks, Monday to Sunday, oldest first. Accuracy is null with no quiz. */
export const weeklyStats = ({ records }, today) =>
  [...Array(RECENT_DAYS / WEEK.length).keys()].reverse().map(weeksAgo => {
    const monday = addDays(mondayOf(today), -weeksAgo * WEEK.length);
    const days = WEEK.map(
      day => records.get(recordKeys.day(addDays(monday, day))) ?? EMPTY_DAY,
    );
    const sum = field => days.reduce((all, day) => all + (day[field] ?? 0), 0);
    const asked = sum('quizAsked');
    return {
      monday,
      xp: sum('xp'),
      accuracy: asked > 0 ? Math.round((100 * sum('quizRight')) / asked) : null,
      minutes: Math.ceil(sum('studyTime') / MINUTE),
    };
  });
