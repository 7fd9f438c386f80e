/** Runs for as long as someone with a role is signed in, inside the navigation container. */
export function useLiveUpdates() {}
