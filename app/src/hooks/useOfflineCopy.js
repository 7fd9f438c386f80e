import { useCopyListQuery } from '../api/offlineCopy';

/** Keeps an owner's pets and visits readable offline, whichever screens they have opened. */
export function useOfflineCopy(user) {
  const options = {
    skip: user?.role !== 'owner' || Boolean(user.deletionRequestedAt),
    selectFromResult: () => ({}),
  };
  useCopyListQuery({ userId: user?.id, name: 'pets' }, options);
  useCopyListQuery({ userId: user?.id, name: 'upcoming' }, options);
  useCopyListQuery({ userId: user?.id, name: 'past' }, options);
}
