import { useIsFocused } from 'expo-router';
import { selectIsForeground } from '../../store/connection/connection-slice';
import { useAppSelector } from '../../store/hooks';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground;
}
