import { useNavigation, useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCountUnreadNoticesQuery } from '../api/notices';
import { layout } from '../styles/layout';
import { size, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

function Bell({ onPress }) {
  const { data: unread } = useCountUnreadNoticesQuery();
  const label = unread ? `Notifications, ${unread} unread` : 'Notifications';
  return <IconButton icon="bell-outline" label={label} count={unread} onPress={onPress} />;
}

/** Tabs get the bell; screens opened over them get Back. */
export function ScreenHeader({ title, actions, style }) {
  const navigation = useNavigation();
  const isTab = useNavigationState((state) => state.type === 'tab');
  return (
    <View style={[styles.header, style]}>
      {!isTab && navigation.canGoBack() && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
      <Text
        variant="title"
        heading={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={layout.fill}
      >
        {title}
      </Text>
      <View style={styles.actions}>
        {actions}
        {isTab && <Bell onPress={() => navigation.navigate('Notices')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, gap: 0, minHeight: size.header },
  back: { marginLeft: -10, marginRight: 2 },
  actions: { ...layout.row, maxWidth: '40%', gap: space.xs, marginRight: -space.sm },
});
