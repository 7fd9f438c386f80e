import { useWindowDimensions } from 'react-native';
import { widths } from '../styles/theme';

/** True where the sidebar replaces the bottom bar. */
export const useIsWide = () => useWindowDimensions().width >= widths.wideFrom;
