import { spacing } from '@inbox/design-tokens';
import { signInSchema } from '@inbox/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RequestErrorCode } from '../../api/api-error';
import { selectAuthStatus, selectCurrentUser } from '../../store/auth/auth-slice';
import { signIn } from '../../store/auth/auth-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences/preferences-slice';
import { Button } from '../../ui/controls/button';
import { TextButton } from '../../ui/controls/text-button';
import { Banner, ErrorBanner } from '../../ui/feedback/banner';
import { AuthScreen } from './auth-screen';
import { EmailField, PasswordField } from './credential-fields';
import { ServerAddressSheet } from './server-address-sheet';
import { AppLogo, SignInFooter, SignInHeader } from './sign-in-parts';
import { useRequestForm } from '../requests/use-request-form';

const UNREACHABLE_ERROR_CODES = new Set<RequestErrorCode | null>([
  'network_error',
  'timeout',
  'invalid_response',
  'service_unavailable',
  'not_found',
]);

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { serverUrl } = useAppSelector(selectPreferences);
  const isSessionExpired = useAppSelector(selectAuthStatus) === 'expired';
  const previousUser = useAppSelector(selectCurrentUser);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);

  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: previousUser?.email ?? '', password: '' },
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });
  const errorMessage = UNREACHABLE_ERROR_CODES.has(form.errorCode) ? t('signIn.unreachable') : form.errorMessage;

  /** Returns `action`, or a function that asks for the server address while there is none. */
  function requireServer(action: () => void): () => void {
    return serverUrl === '' ? () => setIsServerSheetOpen(true) : action;
  }

  function openWithEmail(pathname: string): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      header={<SignInHeader />}
      illustration={<AppLogo />}
      title={t('signIn.title')}
      description={t('signIn.description')}
      footer={
        <SignInFooter
          serverUrl={serverUrl}
          onChangeServer={() => setIsServerSheetOpen(true)}
          onAcceptInvitation={requireServer(() => openWithEmail('/invitation'))}
        />
      }
    >
      {isSessionExpired && <Banner isRounded icon={Clock} message={t('signIn.sessionExpired')} />}
      <EmailField
        control={form.control}
        name="email"
        testID="sign-in-email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        testID="sign-in-password"
        enterKeyHint="go"
        onSubmitEditing={requireServer(form.submit)}
      />
      <ErrorBanner message={errorMessage} />
      <Button
        label={t('signIn.submit')}
        testID="sign-in-submit"
        isLoading={form.isSubmitting}
        onPress={requireServer(form.submit)}
      />
      <TextButton
        label={t('signIn.forgotPassword')}
        onPress={requireServer(() => openWithEmail('/reset-password'))}
        style={styles.forgotPassword}
      />
      <ServerAddressSheet isOpen={isServerSheetOpen} onClose={() => setIsServerSheetOpen(false)} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'center', marginTop: -spacing.sm },
});
