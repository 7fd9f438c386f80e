import { useMemo, useState } from 'react';
import { useSaveAvailabilityMutation } from '../../api/availability';
import { withoutPastTimeOff } from './timeOff';

const NO_EDITS = {};

// The server returns a range's keys in an order of its own.
const KEYS = ['weekday', 'date', 'startMinute', 'endMinute'];
const isSame = (a, b) => JSON.stringify(a, KEYS) === JSON.stringify(b, KEYS);

/** A vet's edits laid over their `saved` schedule, whose untouched parts stay up to date. */
export function useScheduleDraft(saved) {
  const [edits, setEdits] = useState(NO_EDITS);
  const [send, saving] = useSaveAvailabilityMutation();

  const current = useMemo(() => {
    const { slotMinutes, rules, blockedDates, timeOff } = withoutPastTimeOff(saved);
    return { slotMinutes, rules, blockedDates, timeOff };
  }, [saved]);
  const schedule = useMemo(() => ({ ...current, ...edits }), [current, edits]);
  const refusal = saving.error;

  function change(part) {
    if (saving.isError) saving.reset();
    setEdits((earlier) => ({ ...earlier, ...part }));
  }

  async function save() {
    const { error } = await send(schedule);
    // Whatever was edited while the request ran is still to be saved.
    if (!error) setEdits((latest) => (latest === edits ? NO_EDITS : latest));
    return !error;
  }

  return {
    schedule,
    isDirty: Object.keys(edits).some((part) => !isSame(edits[part], current[part])),
    busy: saving.isLoading,
    refusal: refusal && { message: Object.values(refusal.fields ?? {})[0] ?? refusal.message },
    change,
    save,
    discard() {
      saving.reset();
      setEdits(NO_EDITS);
    },
  };
}
