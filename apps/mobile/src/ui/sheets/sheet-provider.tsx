import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../use-required-context';
import { useDismissActionToast } from '../feedback/toast';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets, and hides `children` from screen readers while one is open. Android has no modal views. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = useRequiredContext(SetOpenSheetCountContext, 'SheetProvider');
  useDismissActionToast();
  useEffect(() => {
    setOpenSheetCount((openSheetCount) => openSheetCount + 1);
    return () => setOpenSheetCount((openSheetCount) => openSheetCount - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
