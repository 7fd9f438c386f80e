import { Platform } from 'react-native';

let loading = null;

/** Runs the script that the built web app's later screens share. A failed load can be retried. */
export function loadSharedScript() {
  const link = Platform.OS === 'web' && document.getElementById('shared-script');
  if (!link) return null;
  loading ??= new Promise((onload, reject) => {
    function onerror() {
      loading = null;
      reject(new Error(`Could not load ${link.href}`));
    }
    document.head.append(
      Object.assign(document.createElement('script'), { src: link.href, onload, onerror }),
    );
  });
  return loading;
}
