import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout } from '../../styles/layout';
import { size } from '../../styles/theme';
import { Text } from '../Text';

export function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </View>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, minHeight: size.touch } });
