import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebounced } from '../../hooks/useDebounced';

/**
 * The filters as they are on screen, and as `applied` once typing pauses. The city starts as the
 * owner's own. A pet's page can open the search with its `petId` and `species`.
 */
export function useSearchFilters(params) {
  const homeCity = useCurrentUser()?.city;
  const [state, setState] = useState({ text: '', params, species: params?.species });
  const change = (changes) => setState((current) => ({ ...current, ...changes }));

  if (state.params !== params) {
    // A species that came with a pet leaves with it.
    const cameWithPet = state.species === state.params?.species;
    change({ params, species: params?.species ?? (cameWithPet ? undefined : state.species) });
  }

  const { text, species, date, city = homeCity } = state;
  const settledText = useDebounced(text.trim());
  const q = text.trim() ? settledText : '';
  return {
    text,
    applied: { city, species, date, q },
    petId: !species || species === params?.species ? params?.petId : undefined,
    change,
    clear: () => change({ text: '', city: '', species: undefined, date: undefined }),
  };
}
