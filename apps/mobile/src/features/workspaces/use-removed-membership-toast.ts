import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentWorkspace } from '../../store/workspaces/workspaces-slice';
import { useToast } from '../../ui/feedback/toast';
import { useIsSignedIn } from '../auth/use-is-signed-in';

/** Explains why the open workspace disappeared while the user is still signed in. */
export function useRemovedMembershipToast(): void {
  const { t } = useTranslation('workspaces');
  const showToast = useToast();
  const isSignedIn = useIsSignedIn();
  const workspaceName = useAppSelector((state) => selectCurrentWorkspace(state)?.name);
  const previousNameRef = useRef(workspaceName);

  useEffect(() => {
    const previousName = previousNameRef.current;
    previousNameRef.current = workspaceName;
    if (isSignedIn && previousName !== undefined && workspaceName === undefined) {
      showToast({ message: t('removed', { workspaceName: previousName }) });
    }
  }, [isSignedIn, workspaceName, showToast, t]);
}
