import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionRestored, signedIn, signedOut, userChanged } from './session';

const EMPTY = { user: null, lists: {} };

const belongingTo = (copy, user) => ({ user, lists: copy.user?.id === user?.id ? copy.lists : {} });

/** What the device keeps for one user: who they are and, for an owner, their pets and visits. */
export const offlineCopySlice = createSlice({
  name: 'offlineCopy',
  initialState: EMPTY,
  reducers: {
    listCopied(copy, { payload: { userId, name, items } }) {
      if (copy.user?.id === userId && copy.user.role === 'owner') copy.lists[name] = items;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => EMPTY)
      .addCase(userChanged, (copy, { payload: user }) => belongingTo(copy, user))
      .addMatcher(isAnyOf(sessionRestored, signedIn), (copy, { payload }) =>
        belongingTo(copy, payload.user),
      ),
});

export const { listCopied } = offlineCopySlice.actions;
export const selectOfflineCopy = (state) => state.offlineCopy;

/** What the server last said to this read, or undefined if the copy does not cover it. */
export function answerFromCopy({ lists: { pets, upcoming, past } }, { url, params = {} }) {
  const [, domain, id] = url.match(/^\/(pets|appointments)\/v1(?:\/([^/]+))?$/) ?? [];
  if (!domain) return undefined;
  if (id)
    return (domain === 'pets' ? pets : [upcoming ?? [], past ?? []].flat())?.find(
      (record) => record.id === id,
    );

  const { scope = 'upcoming', petId, status } = params;
  const items = (domain === 'pets' ? pets : { upcoming, past }[scope])?.filter(
    (record) => (!petId || record.petId === petId) && (!status || record.status === status),
  );
  return items && { items, nextCursor: null };
}
