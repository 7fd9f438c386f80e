import { useDeletePetMutation } from '../../api/pets';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useFlash } from '../../hooks/useFlash';

export function DeletePet({ pet, asking, onAsk, onDeleted }) {
  const [deletePet, { isLoading, error, reset }] = useDeletePetMutation();
  const flash = useFlash();

  async function confirm() {
    if ((await deletePet(pet.id)).error) return;
    flash.success(`${pet.name} was deleted.`);
    onDeleted();
  }
  function keep() {
    reset();
    onAsk(false);
  }

  return (
    <>
      <Button
        kind="dangerOutline"
        icon="delete-outline"
        title="Delete pet"
        onPress={() => onAsk(true)}
      />
      <Dialog
        visible={asking}
        title={`Delete ${pet.name}?`}
        message="The profile and health details go for good. Past visits keep the name."
        cancelTitle="Keep"
        confirmTitle="Delete"
        destructive
        busy={isLoading}
        failure={error}
        onConfirm={confirm}
        onCancel={keep}
      />
    </>
  );
}
