import { useState } from 'react';
import { SlotButton } from '../../components/slots/SlotButton';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { nearestSlots, slotsOf, startOf } from '../../utils/slots';

const OFFERED = 3;

/** The free times closest to one that has gone. They grey out in place, until none is left. */
export function NearestTimes({ answer, slot, onPick }) {
  const free = slotsOf(answer);
  const isFree = (offer) => free.some((other) => startOf(other) === startOf(offer));
  const nearest = () => nearestSlots(free, slot.startAt, OFFERED);
  const [offers, setOffers] = useState(nearest);
  if (free.length > 0 && !offers.some(isFree)) setOffers(nearest());

  if (free.length === 0) return <Text variant="detail">This vet has no other free time.</Text>;
  return (
    <>
      <Text variant="label">Nearest free times</Text>
      <TileGrid>
        {offers.map((offer) => (
          <SlotButton
            key={offer.startAt}
            slot={offer}
            gone={!isFree(offer)}
            showDay
            onPick={onPick}
          />
        ))}
      </TileGrid>
    </>
  );
}
