import { formatDayAndTime } from '../utils/time';
import { Callout } from './Callout';

/** Says which time stands while an owner chooses another for `visit`. */
export function MoveNote({ visit }) {
  const standing = visit.status === 'confirmed' ? visit : visit.replaces;
  const sentences = [
    visit.status === 'requested' &&
      `The new time replaces your request for ${formatDayAndTime(visit)}.`,
    standing && `${formatDayAndTime(standing)} stands until the vet confirms the new time.`,
  ];
  return (
    <Callout
      icon="swap-horizontal"
      title={`Moving ${visit.pet.name}'s visit`}
      message={sentences.filter(Boolean).join(' ') || 'This visit can no longer be moved.'}
    />
  );
}
