import { ActivityIndicator } from 'react-native-paper';
import { layout } from '../styles/layout';

/** For a wait whose content has no known shape. */
export function Spinner() {
  return <ActivityIndicator size="large" aria-label="Loading" style={layout.fill} />;
}
