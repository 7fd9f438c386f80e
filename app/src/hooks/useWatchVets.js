import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchedVets } from '../api/watchedVets';

/** While the screen is focused, a change to a vet's free times invalidates their `Slots` tag. */
export function useWatchVets(vetIds) {
  const key = vetIds.filter(Boolean).join();
  useFocusEffect(
    useCallback(() => {
      const releases = key ? key.split(',').map(watchedVets.hold) : [];
      return () => releases.forEach((release) => release());
    }, [key]),
  );
}
