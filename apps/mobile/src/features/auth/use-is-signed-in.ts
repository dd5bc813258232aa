import { selectAuthStatus } from '../../store/auth/auth-slice';
import { useAppSelector } from '../../store/hooks';

export function useIsSignedIn(): boolean {
  return useAppSelector(selectAuthStatus) === 'signed_in';
}
