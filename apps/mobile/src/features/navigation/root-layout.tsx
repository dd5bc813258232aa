import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useDirection } from '../../ui/theme/direction';
import { useTheme } from '../../ui/theme/theme';
import { UiProvider } from '../../ui/ui-provider';
import { useIsSignedIn } from '../auth/use-is-signed-in';
import { NotificationsProvider } from '../notifications/notifications-provider';
import { useAppliedColorScheme, useAppliedLanguage } from '../settings/use-applied-preferences';
import { useRemovedMembershipToast } from '../workspaces/use-removed-membership-toast';
import { selectCurrentWorkspaceId } from '../../store/workspaces/workspaces-slice';
import { StackLayout } from './stack-layout';

export function RootLayout(): ReactNode {
  useAppliedLanguage();
  const colorScheme = useAppliedColorScheme();
  return (
    <UiProvider colorScheme={colorScheme}>
      <NavigationAppearance>
        <NotificationsProvider>
          <GuardedStack />
        </NotificationsProvider>
      </NavigationAppearance>
    </UiProvider>
  );
}

/** Gives the navigators the colors and the direction of their transitions. */
function NavigationAppearance({ children }: PropsWithChildren): ReactNode {
  const { scheme, colors } = useTheme();
  const direction = useDirection();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <LocaleProvider direction={direction}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}

/** When a guard removes the current screen, the router opens the first screen that is still allowed. */
function GuardedStack(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const hasWorkspace = useAppSelector(selectCurrentWorkspaceId) !== undefined;
  useRemovedMembershipToast();

  return (
    <StackLayout>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Protected guard={hasWorkspace}>
          <Stack.Screen name="(workspace)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasWorkspace}>
          <Stack.Screen name="choose-workspace" />
        </Stack.Protected>
        <Stack.Screen name="join-workspace" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </StackLayout>
  );
}
