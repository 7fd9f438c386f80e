import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { startLiveUpdates } from '../api/liveUpdates';
import { pushService } from '../api/pushService';
import { useUpdateMeMutation } from '../api/users';
import { startVisitClock } from '../api/visitClock';
import { PushBanner } from '../components/PushBanner';
import { useCurrentUser } from './useCurrentUser';

/** Runs for as long as someone with a role is signed in, inside the navigation container. */
export function useLiveUpdates() {
  const store = useStore();
  const isRegistered = Boolean(useCurrentUser()?.pushToken);
  const [updateMe] = useUpdateMeMutation();

  useEffect(() => startLiveUpdates(store), [store]);
  useEffect(() => startVisitClock(store), [store]);
  useEffect(() => {
    if (isRegistered) return;
    pushService.register().then((pushToken) => pushToken && updateMe({ pushToken }));
  }, [isRegistered, updateMe]);

  return <PushBanner />;
}
