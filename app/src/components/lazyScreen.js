import { lazy, Suspense, useState } from 'react';
import { loadSharedScript } from '../utils/loadSharedScript';
import { Spinner } from './Spinner';

/** A screen whose script the web app fetches apart from the first, on `preload()` or first use. */
export function lazyScreen(importScreen) {
  let loaded;
  async function preload() {
    await loadSharedScript();
    loaded = await importScreen();
    return loaded;
  }

  function LazyScreen(props) {
    // A new lazy() for each mount, since one that has failed stays failed.
    const [Content] = useState(() => loaded?.default ?? lazy(preload));
    return (
      <Suspense fallback={<Spinner />}>
        <Content {...props} />
      </Suspense>
    );
  }
  return Object.assign(LazyScreen, { preload });
}
