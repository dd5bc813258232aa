import type { TextDirection } from '@inbox/domain';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useDevice } from '../../device/device';
import { useLanguage } from '../../i18n/i18n';

export const DirectionContext = createContext<TextDirection>('ltr');

/** The direction of the interface. `I18nManager.isRTL` is always false in this app. */
export function useDirection(): TextDirection {
  return use(DirectionContext);
}

/** Converts a distance in the reading direction to a `translateX` value, which React Native does not mirror. */
export function useDirectionSign(): 1 | -1 {
  return useDirection() === 'rtl' ? -1 : 1;
}

/** Lays out `children` in the interface direction. */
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
