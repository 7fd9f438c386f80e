import { Callout } from '../../components/Callout';

/** What the administrator wrote with their verdict, if anything. */
export function ReviewNote({ profile: { reviewNote, verification } }) {
  if (!reviewNote) return null;
  return (
    <Callout
      tone={verification === 'verified' ? 'info' : 'warning'}
      icon="message-text-outline"
      title="Note from the administrator"
      message={reviewNote}
    />
  );
}
