import { Linking } from 'react-native';
import { useFlash } from './useFlash';

/** Gives the function that hands a link to the system, and says `otherwise` if no app takes it. */
export function useOpenLink() {
  const flash = useFlash();
  return (url, otherwise) =>
    Linking.openURL(url).catch(() => flash.failure({ message: otherwise }));
}
