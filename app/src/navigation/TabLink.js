import { Platform } from 'react-native';
import { Touchable } from '../components/Touchable';

const useNoBadge = () => 0;

/** An entry of the bottom bar or the sidebar. `children` draws it, given its badge's count. */
export function TabLink({ tab: { label, useBadge = useNoBadge }, active, children, ...props }) {
  const count = useBadge();
  const current =
    Platform.OS === 'web' ? { 'aria-current': active && 'page' } : { 'aria-selected': active };
  return (
    <Touchable label={count ? `${label}, ${count} waiting` : label} {...current} {...props}>
      {children(count)}
    </Touchable>
  );
}
