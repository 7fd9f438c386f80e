import { useSelector } from 'react-redux';
import { useGetOwnVetProfileQuery } from '../api/ownVetProfile';
import { useGetMeQuery } from '../api/users';
import { AUDIENCE, audienceOf } from '../config/audiences';
import { useOfflineCopy } from '../hooks/useOfflineCopy';
import { ReauthPrompt } from '../screens/auth/ReauthPrompt';
import { selectSession } from '../store/session';
import { AppNavigator } from './AppNavigator';
import { Starting } from './Starting';

/** Finds out who is here, and shows the screens that are theirs. */
export function Gate(containerProps) {
  const { restored, token, user } = useSelector(selectSession);
  const me = useGetMeQuery(undefined, { skip: !token });
  const isVet = user?.role === 'vet' && !user.deletionRequestedAt;
  const vetProfile = useGetOwnVetProfileQuery(undefined, { skip: !isVet });
  useOfflineCopy(user);

  if (!restored) return <Starting />;
  if (token && !user) return <Starting query={me} />;
  if (isVet && vetProfile.currentData === undefined) return <Starting query={vetProfile} />;

  const audience = audienceOf(user, vetProfile.currentData);
  // An approval can come at any moment, and must not cost the hours or profile being edited.
  const lineage = audience === AUDIENCE.applicant ? AUDIENCE.vet : audience;
  return (
    <>
      <AppNavigator key={`${lineage} ${user?.id}`} audience={audience} {...containerProps} />
      <ReauthPrompt />
    </>
  );
}
