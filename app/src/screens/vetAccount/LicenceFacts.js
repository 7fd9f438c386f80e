import { DetailRow } from '../../components/DetailRow';

export function LicenceFacts({ profile: { fullName, licenseNumber, issuingBody } }) {
  return (
    <>
      <DetailRow icon="account-outline" label="Full name">
        {fullName}
      </DetailRow>
      <DetailRow icon="card-account-details-outline" label="Licence number">
        {licenseNumber}
      </DetailRow>
      <DetailRow icon="bank-outline" label="Issuing body">
        {issuingBody}
      </DetailRow>
    </>
  );
}
