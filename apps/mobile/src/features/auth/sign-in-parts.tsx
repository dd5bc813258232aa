import { radius, spacing } from '@inbox/design-tokens';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n/i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences/preferences-slice';
import { FilterChip } from '../../ui/controls/filter-chip';
import { TextButton } from '../../ui/controls/text-button';
import { Divider } from '../../ui/display/divider';
import { Icon } from '../../ui/display/icon';
import { NavigationHeader } from '../../ui/layout/headers';
import { MAX_PINNED_FONT_SCALE, Text } from '../../ui/text/text';
import { createThemedStyles } from '../../ui/theme/theme';
import { formatServerAddress } from './server-address';

/** Offers the other language, because Settings cannot be reached before signing in. */
export function SignInHeader(): ReactNode {
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <NavigationHeader
      leading={false}
      trailing={
        <FilterChip
          icon={Languages}
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => dispatch(preferencesChanged({ locale: otherLanguage }))}
        />
      }
    />
  );
}

export function AppLogo(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <Icon icon={MessagesSquare} size={32} color="onAccent" />
    </View>
  );
}

interface SignInFooterProps {
  serverUrl: string;
  onChangeServer: () => void;
  onAcceptInvitation: () => void;
}

export function SignInFooter({ serverUrl, onChangeServer, onAcceptInvitation }: SignInFooterProps): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <>
      <Text variant="subhead" color="textTertiary" align="center">
        {t('signIn.noAccount')}
      </Text>
      <TextButton variant="subhead" label={t('invitation.open')} onPress={onAcceptInvitation} />
      <Divider />
      <View style={styles.server}>
        {serverUrl !== '' && (
          <Text
            variant="subhead"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            style={styles.serverAddress}
          >
            {formatServerAddress(serverUrl)}
          </Text>
        )}
        <TextButton
          variant="subhead"
          label={t(serverUrl === '' ? 'server.choose' : 'server.change')}
          onPress={onChangeServer}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  logo: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  server: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  serverAddress: { flexShrink: 1, paddingVertical: spacing.sm },
}));
