import { hasExpired } from '../../../rules/transitions.js';
import { dateOf, formatDate, formatDayAndTime, formatTime } from './time';

export const VISIT_TYPE_LOOK = {
  clinic: { label: 'In clinic', icon: 'hospital-building' },
  video: { label: 'Video call', icon: 'video-outline' },
};

export const isOpen = (visit) => visit.status === 'requested' || visit.status === 'confirmed';

export const lacksVideoLink = (visit) =>
  !visit.videoLink && visit.actions.includes('set-video-link');

/** The status to show, which tells a moved visit and a lapsed request from a refusal. */
export function shownStatus(visit) {
  if (hasExpired(visit)) return 'expired';
  return visit.movedToId ? 'moved' : visit.status;
}

/** "Fri 29 Jan at 14:30", for the middle of a sentence. */
export const formatInSentence = (moment) =>
  `${formatDate(dateOf(moment))} at ${formatTime(moment)}`;

/** Which time stands while a move waits for the vet, or null when there is no move. */
export function moveSentence({ replaces, replacement }) {
  if (replaces) {
    return `The visit on ${formatInSentence(replaces)} stands until this new time is confirmed.`;
  }
  if (replacement) {
    return `This time stands until the move to ${formatInSentence(replacement)} is confirmed.`;
  }
  return null;
}

/** Tells one visit's controls from another's, for a screen reader. */
export const nameOfVisit = (visit) => `${visit.pet.name}, ${formatDayAndTime(visit)}`;
