import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CANCEL_CUTOFF } from '../../../../rules/limits.js';
import { HOUR } from '../../../../rules/time.js';
import { DetailRow } from '../../components/DetailRow';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { MoveNote } from '../../components/MoveNote';
import { Screen } from '../../components/Screen';
import { Steps } from '../../components/Steps';
import { VISIT_TYPE_LOOK } from '../../utils/visits';
import { BookingFooter } from './BookingFooter';
import { ChosenTime } from './ChosenTime';
import { PetChoice } from './PetChoice';
import { PetWarnings } from './PetWarnings';
import { isQuickReason, ReasonField } from './ReasonField';
import { useBookingForm } from './useBookingForm';
import { useChosenSlot } from './useChosenSlot';

const STEPS = ['Vet', 'Time', 'Details'];
const VISIT_TYPES = Object.entries(VISIT_TYPE_LOOK).map(([value, look]) => ({ value, ...look }));

export function BookingForm({ title, vet, answer, pets, moving, upcoming }) {
  const navigation = useNavigation();
  const slot = useChosenSlot(answer, useRoute().params.startAt);
  const booking = useBookingForm({ answer, pets, moving });
  const { form } = booking;
  const [petId, visitType, reason] = useWatch({
    control: form.control,
    name: ['petId', 'visitType', 'reason'],
  });
  const [changing, setChanging] = useState(false);
  const pet = pets.find(({ id }) => id === petId);
  const hasOwnWords = reason.trim() !== '' && !isQuickReason(reason) && reason !== moving?.reason;

  function pick({ startAt }) {
    setChanging(false);
    navigation.setParams({ startAt });
  }

  return (
    <Screen
      title={title}
      footer={
        slot && (
          <BookingFooter
            booking={booking}
            vet={vet}
            slot={slot}
            answer={answer}
            upcoming={upcoming}
            choosing={changing}
            onPick={pick}
          />
        )
      }
    >
      <Steps steps={STEPS} current={changing || !slot ? 1 : 2} />
      <ChosenTime
        vet={vet}
        slot={slot}
        answer={answer}
        changing={changing}
        onToggle={() => setChanging(!changing)}
        onPick={pick}
      />
      {moving && <MoveNote visit={moving} />}
      <PetChoice form={form} pets={pets} />
      {pet && slot && <PetWarnings pet={pet} vet={vet} slot={slot} upcoming={upcoming} />}
      <ChoiceField
        form={form}
        name="visitType"
        label="Visit type"
        hint={visitType === 'video' && 'The vet will send you the link.'}
        options={VISIT_TYPES}
        cards
      />
      <ReasonField form={form} />
      <DetailRow icon="lock-outline">
        {`This shares ${pet?.name ?? 'your pet'}'s health details with the vet. `}
        {`Once confirmed, you can cancel up to ${CANCEL_CUTOFF / HOUR} hours before.`}
      </DetailRow>
      <DiscardGuard when={hasOwnWords && !form.busy && !booking.inDoubt} />
    </Screen>
  );
}
