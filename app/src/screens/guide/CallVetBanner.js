import { useGetLatestClinicQuery } from '../../api/guide';
import { CallButton } from '../../components/CallButton';
import { Callout } from '../../components/Callout';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function CallVetBanner() {
  const isOwner = useCurrentUser()?.role === 'owner';
  const { currentData: clinic } = useGetLatestClinicQuery(undefined, { skip: !isOwner });
  const whom = clinic ? `${clinic.clinicName} on ${clinic.phone}` : 'your vet';

  return (
    <Callout
      tone="danger"
      icon="phone-alert-outline"
      title="Call a vet now"
      message={`Phone ${whom}. If nobody answers, call or go to the nearest emergency clinic.`}
    >
      {clinic ? (
        <CallButton kind="danger" phone={clinic.phone} title={`Call ${clinic.clinicName}`} />
      ) : null}
    </Callout>
  );
}
