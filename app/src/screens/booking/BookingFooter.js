import { MESSAGES } from '../../../../rules/messages.js';
import { Button } from '../../components/Button';
import { Callout, FailureNote } from '../../components/Callout';
import { startOf } from '../../utils/slots';
import { NearestTimes } from './NearestTimes';

const SLOT_REFUSALS = ['slot_taken', 'slot_unavailable'];

/** Confirm, and above it whatever has become of the time: in sight however far the form scrolls. */
export function BookingFooter({ booking, vet, slot, answer, upcoming, choosing, onPick }) {
  const { form, refused, inDoubt, showVisit } = booking;
  const ownVisit = upcoming.find(
    (visit) => visit.vetId === vet.id && startOf(visit) === startOf(slot),
  );
  // While the request is out, or its reply is lost, the one who took the slot may be this owner.
  const settled = !form.busy && !inDoubt;
  const slotRefused = SLOT_REFUSALS.includes(form.failure?.code);
  const lapsed = slotRefused && refused ? refused.code === 'slot_unavailable' : slot.lapsed;
  const awaitsFreshSlots = slotRefused && refused?.answer === answer;
  const showsGone = settled && !ownVisit && (slot.gone || awaitsFreshSlots);

  return (
    <>
      {ownVisit && !form.busy && (
        <Callout tone="success" title={`You already have this time for ${ownVisit.pet.name}`}>
          <Button
            kind="link"
            title="View the visit"
            onPress={() => showVisit(ownVisit.id)}
            style={{ alignSelf: 'flex-start' }}
          />
        </Callout>
      )}
      {showsGone && (
        <Callout tone="warning" title={lapsed ? MESSAGES.slotUnavailable : MESSAGES.slotTaken} />
      )}
      {showsGone && slot.gone && !choosing && (
        <NearestTimes key={slot.startAt} answer={answer} slot={slot} onPick={onPick} />
      )}
      {!slotRefused && !ownVisit && <FailureNote failure={form.failure} />}
      <Button title="Confirm request" busy={form.busy} onPress={form.submit} />
    </>
  );
}
