import { MAX_PAGE_SIZE } from '../../../../rules/limits.js';
import { itemsOf } from '../../api/api';
import { useGetVisitQuery, useListVisitsInfiniteQuery } from '../../api/appointments';
import { useListPetsQuery } from '../../api/pets';
import { useVetQuery } from '../../api/vets';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useLiveSlots } from '../../hooks/useLiveSlots';
import { BookingForm } from './BookingForm';

/** Fetches all that a booking needs at once. The form stays through any later failure. */
export default function Booking({ route }) {
  const { vetId, replacesId } = route.params;
  const { vet, ...profile } = useVetQuery(vetId);
  const slots = useLiveSlots(vetId);
  const pets = useListPetsQuery();
  const moving = useGetVisitQuery(replacesId, { skip: !replacesId });
  const upcoming = useListVisitsInfiniteQuery({ scope: 'upcoming', limit: MAX_PAGE_SIZE });

  const title = replacesId ? 'Move your visit' : 'Book a visit';
  const awaited = [!vet && profile, slots, pets, replacesId && moving].find(
    (query) => query && query.currentData === undefined,
  );
  if (awaited) {
    return (
      <Screen title={title}>
        <QueryState query={awaited} />
      </Screen>
    );
  }
  return (
    <BookingForm
      key={vetId}
      title={title}
      vet={vet}
      answer={slots.currentData}
      pets={pets.currentData}
      moving={moving.currentData}
      upcoming={itemsOf(upcoming.currentData)}
    />
  );
}
