import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, StackActions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { useOnline } from '../hooks/useOnline';
import { layout } from '../styles/layout';
import { colors } from '../styles/theme';
import { BottomBar } from './BottomBar';
import { linkingFor } from './linking';
import { LiveUpdates } from './LiveUpdates';
import { routesFor, TABS } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { WithSidebar } from './Sidebar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = {
  formatter: (options) => [options?.title, 'Pet Healthcare Booking'].filter(Boolean).join(' · '),
};

const inBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const screensOf = ({ Screen }, routes) =>
  routes.map(({ name, title, component }) => (
    <Screen key={name} name={name} component={component} options={{ title }} layout={inBoundary} />
  ));

/** Lets any screen `navigate` to a tab by its name, closing whatever lies over the tabs. */
const reachingTabs = (tabs) => (router) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const isForTab =
      ['NAVIGATE', 'REPLACE', 'POP_TO'].includes(action.type) &&
      tabs.some((tab) => tab.name === name);
    return router.getStateForAction(
      state,
      isForTab ? StackActions.popTo(TABS, { screen: name, params }) : action,
      options,
    );
  },
});

function TabNavigator({ tabs }) {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <BottomBar tabs={tabs} {...props} />}
    >
      {screensOf(Tab, tabs)}
    </Tab.Navigator>
  );
}

export function AppNavigator({ audience, ...containerProps }) {
  const routes = useMemo(() => routesFor(audience), [audience]);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const { tabs, stack, first } = routes;
  const hasTabs = tabs.length > 0;
  const online = useOnline();

  // Fetched ahead, later screens open at once, and still open when the connection has gone.
  useEffect(() => {
    if (Platform.OS !== 'web' || !online) return;
    Promise.allSettled([...tabs, ...stack].map(({ component }) => component.preload?.()));
  }, [tabs, stack, online]);

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      {...containerProps}
    >
      <Stack.Navigator
        initialRouteName={first}
        UNSTABLE_router={reachingTabs(tabs)}
        layout={(props) => <WithSidebar tabs={tabs} {...props} />}
        // Without a bounded card, the web page scrolls instead of the screen's own list.
        screenOptions={{ headerShown: false, cardStyle: layout.fill }}
      >
        {hasTabs && <Stack.Screen name={TABS}>{() => <TabNavigator tabs={tabs} />}</Stack.Screen>}
        {screensOf(Stack, stack)}
      </Stack.Navigator>
      {hasTabs && <LiveUpdates />}
    </NavigationContainer>
  );
}
