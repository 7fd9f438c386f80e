import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Callout } from '../../components/Callout';
import { formatInSentence, isOpen, moveSentence, shownStatus } from '../../utils/visits';

function waitingNote(visit, role) {
  const deadline = formatInSentence({ ...visit, startAt: visit.expiresAt });
  if (role === 'vet') {
    return {
      tone: 'waiting',
      title: 'Waiting for your answer',
      message: `This request expires on ${deadline}.`,
    };
  }
  return {
    tone: 'waiting',
    title: 'Not confirmed yet',
    message: `We'll tell you when ${visit.vet.fullName} answers. If it's urgent, call the clinic.`,
    phone: visit.vet.phone,
  };
}

function cancelledNote({ cancelledBy, cancelReason }, role) {
  const other = cancelledBy === 'vet' ? 'the vet' : 'the owner';
  return {
    tone: 'plain',
    icon: 'cancel',
    title: `Cancelled by ${cancelledBy === role ? 'you' : other}`,
    message: cancelReason,
  };
}

const STATUS_NOTES = {
  requested: waitingNote,
  cancelled: cancelledNote,
  declined: ({ declineReason }, role) => ({
    tone: 'danger',
    icon: 'close-circle-outline',
    title: role === 'vet' ? 'You declined this request' : 'The vet declined this request',
    message: declineReason,
  }),
  expired: () => ({
    tone: 'plain',
    icon: 'timer-sand-complete',
    title: 'This request expired',
    message: 'It was not answered in time, so the visit is not booked.',
  }),
  moved: ({ movedToId }) => ({
    icon: 'calendar-arrow-right',
    title: 'This visit was moved',
    link: { title: 'Open the new time', visitId: movedToId },
  }),
  no_show: () => ({
    tone: 'plain',
    icon: 'account-off-outline',
    title: 'This visit was marked as missed',
  }),
};

function moveNote(visit) {
  const other = visit.replaces ?? visit.replacement;
  if (!other) return null;
  return {
    icon: 'swap-horizontal',
    title: visit.replaces ? 'A request to move a visit' : 'A move is waiting',
    message: moveSentence(visit),
    link: {
      title: visit.replaces ? 'Open the visit that stands' : 'Open the request',
      visitId: other.id,
    },
  };
}

function unlistedNote(visit, role) {
  if (visit.vet.listed || !isOpen(visit)) return null;
  const isRequest = visit.status === 'requested';
  if (role === 'vet') {
    return isRequest && { tone: 'warning', title: "You can't confirm while you are not listed" };
  }
  return {
    tone: 'warning',
    title: 'This vet is no longer listed',
    message: isRequest
      ? "They can't confirm this request at the moment. You can cancel it and choose another vet."
      : 'Your visit has not been cancelled. Call the clinic to check that it is going ahead.',
  };
}

/** Where a visit stands, in sentences, when its status alone would leave a question. */
export function StatusNotes({ visit, role }) {
  const navigation = useNavigation();
  const notes = [
    unlistedNote(visit, role),
    STATUS_NOTES[shownStatus(visit)]?.(visit, role),
    moveNote(visit),
  ];

  return notes.filter(Boolean).map(({ phone, link, ...note }) => (
    <Callout key={note.title} {...note}>
      {phone ? <CallButton phone={phone} style={styles.action} /> : null}
      {link && (
        <Button
          kind="secondary"
          small
          title={link.title}
          onPress={() => navigation.setParams({ visitId: link.visitId })}
          style={styles.action}
        />
      )}
    </Callout>
  ));
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
