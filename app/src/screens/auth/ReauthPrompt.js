import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { lazyScreen } from '../../components/lazyScreen';
import { reauthCancelled, selectSession } from '../../store/session';

const ReauthDialog = lazyScreen(() => import('./ReauthDialog'));

/** Opens over whatever needed a fresh sign-in. That request waits, and resumes when this closes. */
export function ReauthPrompt() {
  const { reauthPending } = useSelector(selectSession);
  const dispatch = useDispatch();
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!reauthPending) return;
    ReauthDialog.preload().then(
      () => setLoaded(true),
      () => dispatch(reauthCancelled()),
    );
  }, [reauthPending, dispatch]);

  return reauthPending && loaded ? <ReauthDialog /> : null;
}
