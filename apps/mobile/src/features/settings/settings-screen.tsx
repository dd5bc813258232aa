import { spacing } from '@inbox/design-tokens';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences/preferences-slice';
import { LargeHeader } from '../../ui/layout/headers';
import { ListGroup } from '../../ui/layout/list-group';
import { Screen } from '../../ui/layout/screen';
import { ScrollEdge, useScrollEdge } from '../../ui/layout/scroll-edge';
import { Text } from '../../ui/text/text';
import { formatServerAddress } from '../auth/server-address';
import { OfflineBanner } from '../requests/offline-banner';
import { ChangePasswordRow } from './account/change-password-row';
import { DeleteAccountRow } from './account/delete-account-row';
import { ProfileRow } from './account/profile-row';
import { SignOutRow } from './account/sign-out-row';
import { AppearanceSettings } from './appearance-settings';
import { NotificationSettings } from './notification-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { serverUrl } = useAppSelector(selectPreferences);
  const { isScrolled, scrollProps } = useScrollEdge();
  return (
    <Screen background="backgroundGrouped">
      <LargeHeader title={t('common:tabs.settings')} />
      <OfflineBanner message={t('offline')} />
      <ScrollEdge isVisible={isScrolled} />
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <ListGroup>
          <ProfileRow />
        </ListGroup>
        <AppearanceSettings />
        <NotificationSettings />
        <ListGroup title={t('account')}>
          <ChangePasswordRow />
          <SignOutRow />
        </ListGroup>
        <ListGroup>
          <DeleteAccountRow />
        </ListGroup>
        <Text variant="caption" color="textTertiary" align="center">
          {t('about', { version: Constants.expoConfig?.version ?? '', serverAddress: formatServerAddress(serverUrl) })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
