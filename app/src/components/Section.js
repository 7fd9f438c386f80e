import { View } from 'react-native';
import { layout } from '../styles/layout';
import { Text } from './Text';

/** A heading, an optional control beside it, and what belongs under it. */
export function Section({ title, action, children }) {
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <Text variant="strong" heading={2} style={layout.fill}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
