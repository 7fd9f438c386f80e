import { useGetSlotsQuery } from '../api/slots';
import { useWatchVets } from './useWatchVets';

/** The query of a vet's free times, which follows other people's bookings. */
export function useLiveSlots(vetId) {
  useWatchVets([vetId]);
  return useGetSlotsQuery(vetId);
}
