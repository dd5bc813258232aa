import type { TextDirection } from '@inbox/domain';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useDevice } from '../../device/device';
import { useLanguage } from '../../i18n/i18n';

export const DirectionContext = createContext<TextDirection>('ltr');

/** The direction of the interface. `I18nManager.isRTL` is always false in this app. */
export function useDirection(): TextDirection {
  return use(DirectionContext);
}

/** Applies the interface direction. A `Modal` needs its own, because it starts a new layout tree. */
export function DirectionRoot({ children }: PropsWithChildren): ReactNode {
  const { RootView } = useDevice().layoutDirection;
  const direction = useDirection();
  const language = useLanguage();
  return (
    <RootView direction={direction} language={language}>
      {children}
    </RootView>
  );
}
