import Tabs from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentWorkspaceId } from '../../store/workspaces/workspaces-slice';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const workspaceId = useAppSelector(selectCurrentWorkspaceId);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // The key discards a tab's search text and scroll position when the workspace changes.
      screenLayout={({ children }) => <Fragment key={workspaceId}>{children}</Fragment>}
      tabBar={({ state, navigation }) => (
        <TabBar
          routes={state.routes}
          selectedIndex={state.index}
          onSelect={(route) => {
            // `useScrollToTop` listens to this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      )}
    />
  );
}
