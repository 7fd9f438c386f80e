import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { bookingSchema } from '../../../../rules/appointments.js';
import { useRequestVisitMutation } from '../../api/booking';
import { useServerForm } from '../../hooks/useServerForm';
import { newId } from '../../utils/newId';

// The vet, the time and the visit to move are in the screen's address.
const detailsSchema = bookingSchema.pick(['petId', 'visitType', 'reason']);

const mayHaveBooked = ({ code, status }) =>
  code === 'offline' || code === 'timeout' || status >= 500;

/**
 * The booking's form. `refused` is the last failure for the present time, and `inDoubt` says that
 * the server may have booked it all the same.
 */
export function useBookingForm({ answer, pets, moving }) {
  const navigation = useNavigation();
  const { vetId, startAt, petId, replacesId } = useRoute().params;
  const [requestVisit] = useRequestVisitMutation();
  const [failed, setFailed] = useState(null);
  const keys = useRef(new Map());

  /** Sending the same booking again carries the same key, so it can never book twice. */
  function keyFor(booking) {
    const body = JSON.stringify(booking);
    if (!keys.current.has(body)) keys.current.set(body, newId());
    return keys.current.get(body);
  }

  function showVisit(visitId) {
    navigation.popToTop();
    navigation.navigate('VisitDetail', { visitId });
  }

  async function book({ petId, visitType, reason }) {
    const booking = { vetId, petId, startAt, visitType, reason, replacesId };
    const { data, error } = await requestVisit({ booking, idempotencyKey: keyFor(booking) });
    if (data) return showVisit(data.id);
    setFailed({ ...error, startAt, answer });
    throw error;
  }

  const form = useServerForm({
    schema: detailsSchema,
    defaultValues: {
      petId: pets.length === 1 ? pets[0].id : null,
      visitType: moving?.visitType ?? 'clinic',
      reason: moving?.reason ?? '',
    },
    onSubmit: book,
  });

  // Also chooses a pet that was just added, once the list has it.
  const wantedId = petId ?? moving?.petId;
  const isOwn = pets.some(({ id }) => id === wantedId);
  const { setValue } = form;
  useEffect(() => {
    if (isOwn) setValue('petId', wantedId, { shouldValidate: true });
  }, [isOwn, wantedId, setValue]);

  const refused = failed?.startAt === startAt ? failed : null;
  return { form, refused, inDoubt: Boolean(refused && mayHaveBooked(refused)), showVisit };
}
