import { DELETION_GRACE_DAYS } from '../../../../rules/limits.js';
import { useUndoDeletionMutation } from '../../api/account';
import { useSignOutMutation } from '../../api/auth';
import { Button } from '../../components/Button';
import { FailureNote } from '../../components/Callout';
import { WelcomeCard } from '../../components/WelcomeCard';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { addDays, dateOf, formatFullDate, onDevice } from '../../utils/time';

export default function RestoreAccount() {
  const { deletionRequestedAt } = useCurrentUser();
  const [undoDeletion, undoing] = useUndoDeletionMutation();
  const [signOut, signingOut] = useSignOutMutation();
  const lastDay = addDays(dateOf(onDevice(deletionRequestedAt)), DELETION_GRACE_DAYS);

  return (
    <WelcomeCard
      title="Keep your account?"
      message={`You asked us to delete your data. That will happen on ${formatFullDate(lastDay)}.`}
    >
      <FailureNote failure={undoing.error} />
      <Button title="Undo the deletion" busy={undoing.isLoading} onPress={undoDeletion} />
      <Button kind="secondary" title="Sign out" busy={signingOut.isLoading} onPress={signOut} />
    </WelcomeCard>
  );
}
