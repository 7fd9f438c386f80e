// `Date#toISOString` costs more than finding a slot does, so its two halves are remembered.
import { DAY, dateAt } from '../../rules/time.js';

const MAX_REMEMBERED = 5000;

function remembering(compute) {
  const answers = new Map();
  return (key) => {
    if (!answers.has(key)) {
      if (answers.size >= MAX_REMEMBERED) answers.clear();
      answers.set(key, compute(key));
    }
    return answers.get(key);
  };
}

/** `YYYY-MM-DD` for a day counted from 1970. */
export const dateOfDay = remembering((day) => dateAt(day * DAY));

const timeOfDay = remembering((milliseconds) => new Date(milliseconds).toISOString().slice(10));

export const isoInstant = (instant) =>
  dateOfDay(Math.floor(instant / DAY)) + timeOfDay(instant % DAY);
