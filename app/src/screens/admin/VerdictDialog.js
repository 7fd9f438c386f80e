import { useGiveVerdictMutation } from '../../api/adminVets';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { useFlash } from '../../hooks/useFlash';
import { useServerForm } from '../../hooks/useServerForm';

/** `vet` is the record as it was when the button was pressed: the verdict applies to that alone. */
export function VerdictDialog({ vet, verdict, onClose }) {
  const [giveVerdict] = useGiveVerdictMutation();
  const flash = useFlash();
  const form = useServerForm({
    schema: verdict.schema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await giveVerdict({ vet, verdict: verdict.name, note }).unwrap();
      flash.success(`${vet.fullName} ${verdict.done}`);
      onClose();
    },
  });
  const isOutdated = ['wrong_status', 'not_found'].includes(form.refusal?.code);

  return (
    <Dialog
      title={`${verdict.title} ${vet.fullName}?`}
      message={verdict.effect}
      confirmTitle={verdict.title}
      cancelTitle={isOutdated ? 'Close' : 'Cancel'}
      destructive={verdict.destructive}
      busy={form.busy}
      failure={form.refusal}
      onConfirm={isOutdated ? undefined : form.submit}
      onCancel={onClose}
    >
      <TextField
        form={form}
        name="note"
        label="Note to the vet"
        optional={verdict.name !== 'reject'}
        limit={1000}
        multiline
      />
    </Dialog>
  );
}
