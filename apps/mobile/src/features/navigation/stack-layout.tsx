import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

/** Screens draw their own headers. */
export function StackLayout({ children }: PropsWithChildren): ReactNode {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
