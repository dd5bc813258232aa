import type { SignInRequest } from '@inbox/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from '../../../store/auth/auth-thunks';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/controls/button';
import { IconCircle } from '../../../ui/display/icon-circle';
import { navigateBack } from '../../../ui/layout/navigate-back';
import { useErrorToast } from '../../requests/use-error-toast';
import { AuthScreen } from '../auth-screen';
import { useIsSignedIn } from '../use-is-signed-in';

interface DoneStepProps {
  title: string;
  description: string;
  /** The password that the user just chose signs them in. With null, the step returns to the previous screen. */
  credentials: SignInRequest | null;
}

export function DoneStep({ title, description, credentials }: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const showErrorToast = useErrorToast();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function completeFlow(): Promise<void> {
    if (credentials) {
      setIsSigningIn(true);
      await dispatch(signIn(credentials)).finally(() => setIsSigningIn(false));
    }
    // The route guard navigates by itself when a signed-out user signs in.
    if (isSignedIn || !credentials) {
      navigateBack();
    }
  }

  return (
    <AuthScreen illustration={<IconCircle icon={Check} tone="success" />} title={title} description={description}>
      <Button label={t('continue')} isLoading={isSigningIn} onPress={() => void completeFlow().catch(showErrorToast)} />
    </AuthScreen>
  );
}
