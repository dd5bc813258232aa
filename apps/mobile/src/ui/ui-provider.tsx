import type { ColorScheme } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useLanguage } from '../i18n/i18n';
import { ToastProvider } from './feedback/toast-provider';
import { SheetProvider } from './sheets/sheet-provider';
import { DirectionContext, DirectionRoot } from './theme/direction';
import { ColorSchemeContext } from './theme/theme';

interface UiProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Everything that the design system needs above it. Sheets cover `children`, and toasts cover sheets. */
export function UiProvider({ colorScheme, children }: UiProviderProps): ReactNode {
  const direction = useLanguage() === 'ar' ? 'rtl' : 'ltr';
  return (
    <ColorSchemeContext value={colorScheme}>
      <DirectionContext value={direction}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <DirectionRoot>
              <ToastProvider>
                <SheetProvider>{children}</SheetProvider>
              </ToastProvider>
            </DirectionRoot>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </DirectionContext>
    </ColorSchemeContext>
  );
}
