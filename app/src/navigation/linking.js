import { getStateFromPath } from '@react-navigation/native';
import { TABS } from './routes';

const SCHEME = 'pethealthcare://';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

// A link that needs a sign-in is kept, and followed once someone who may open it has signed in.
let launched = false;
let awaitedPath = null;

/** Gives each screen its web address and its pethealthcare:// link. */
export function linkingFor({ tabs, stack, first }) {
  const hasTabs = tabs.length > 0;
  return {
    prefixes: [SCHEME],
    // A phone reports its launch link for as long as the app runs, also to the next person.
    // One that came while it ran is never reported again.
    ...(launched && { getInitialURL: () => awaitedPath && SCHEME + awaitedPath }),
    config: {
      initialRouteName: first,
      screens: { ...(hasTabs && { [TABS]: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath((hasTabs && awaitedPath) || path, config);
      if (hasTabs) awaitedPath = null;
      else if (!state && !launched) awaitedPath = path;
      launched = true;
      return state;
    },
  };
}
