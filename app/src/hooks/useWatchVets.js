import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { watchedVets } from '../api/watchedVets';

/**
 * While the screen is focused, a change to one of these vets' free times invalidates their `Slots`
 * tag and calls `onChange` with their id. What was missed while away is caught up on return.
 */
export function useWatchVets(vetIds, onChange) {
  const key = vetIds.filter(Boolean).join();
  useFocusEffect(
    useCallback(() => {
      const releases = key ? key.split(',').map(watchedVets.hold) : [];
      return () => releases.forEach((release) => release());
    }, [key]),
  );

  useEffect(() => watchedVets.follow((vetId) => vetIds.includes(vetId) && onChange?.(vetId)));
}
