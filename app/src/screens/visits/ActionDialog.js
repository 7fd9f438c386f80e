import {
  cancelSchema,
  confirmSchema,
  declineSchema,
  videoLinkSchema,
} from '../../../../rules/appointments.js';
import { record } from '../../../../rules/fields.js';
import { MAX_REASON_LENGTH } from '../../../../rules/limits.js';
import { MESSAGES } from '../../../../rules/messages.js';
import { CallButton } from '../../components/CallButton';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerForm } from '../../hooks/useServerForm';
import { formatInSentence, nameOfVisit } from '../../utils/visits';

const NO_INPUT = record({});
const REASON = { name: 'reason', label: 'Reason', multiline: true, limit: MAX_REASON_LENGTH };
const LINK = {
  name: 'videoLink',
  label: 'Video link',
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

function whatElseHappens({ replaces, replacement }) {
  if (replaces) return ` The visit on ${formatInSentence(replaces)} still stands.`;
  return replacement ? ' The request to move it is cancelled too.' : '';
}

const QUESTIONS = {
  confirm: () => ({
    title: 'Confirm this video call?',
    confirmTitle: 'Confirm',
    schema: confirmSchema,
    field: { ...LINK, optional: true, hint: 'You can also add it later.' },
  }),
  'set-video-link': (visit) => ({
    title: 'Video link',
    confirmTitle: 'Send link',
    schema: videoLinkSchema,
    field: LINK,
    initialText: visit.videoLink,
  }),
  decline: (visit) => ({
    title: 'Decline this request?',
    more: whatElseHappens(visit),
    confirmTitle: 'Decline',
    cancelTitle: 'Keep request',
    destructive: true,
    schema: declineSchema,
    field: { ...REASON, hint: `${visit.owner.displayName} will see this.` },
  }),
  cancel(visit, role) {
    const noun = visit.status === 'requested' ? 'request' : 'visit';
    return {
      title: `Cancel this ${noun}?`,
      more: whatElseHappens(visit),
      confirmTitle: `Cancel ${noun}`,
      cancelTitle: `Keep ${noun}`,
      destructive: true,
      schema: cancelSchema,
      field: role === 'vet' && {
        ...REASON,
        optional: true,
        hint: `${visit.owner.displayName} will see this.`,
      },
    };
  },
  'no-show': (visit) => ({
    title: 'Mark as a no-show?',
    more: ` ${visit.owner.displayName} will be told, and this can't be undone.`,
    confirmTitle: 'Mark no-show',
    cancelTitle: 'Go back',
    destructive: true,
    schema: NO_INPUT,
  }),
};

/** Asks before an action, and for what the action needs. */
export function ActionDialog({ action, visit, onSubmit, onClose }) {
  const role = useCurrentUser()?.role;
  const { schema, field, initialText, more = '', ...dialog } = QUESTIONS[action](visit, role);
  const defaultValues = field ? { [field.name]: initialText ?? '' } : {};
  const form = useServerForm({ schema, defaultValues, onSubmit });

  return (
    <Dialog
      {...dialog}
      message={`${nameOfVisit(visit)}.${more}`}
      busy={form.busy}
      failure={form.refusal}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      {field && <TextField form={form} {...field} />}
    </Dialog>
  );
}

export function CutoffDialog({ visit, onClose }) {
  return (
    <Dialog
      title={MESSAGES.cancelCutoff}
      message="From 2 hours before it starts, a visit can't be cancelled or moved in the app."
      cancelTitle="Close"
      onCancel={onClose}
    >
      {visit.vet.phone ? <CallButton phone={visit.vet.phone} kind="primary" small={false} /> : null}
    </Dialog>
  );
}
