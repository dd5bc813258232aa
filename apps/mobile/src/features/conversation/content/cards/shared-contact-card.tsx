import { size, spacing } from '@inbox/design-tokens';
import { formatPhone } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../../../ui/controls/pressable';
import { Avatar } from '../../../../ui/display/avatar';
import { Icon } from '../../../../ui/display/icon';
import { createEmailUrl, createPhoneUrl } from '../../../../ui/links/external-links';
import { useOpenUrl } from '../../../../ui/links/use-open-url';
import { Text } from '../../../../ui/text/text';
import { BubbleCard } from '../../bubble/bubble-parts';

interface SharedContactCardProps {
  name: string | null;
  phones: string[];
  emails: string[];
}

export function SharedContactCard({ name, phones, emails }: SharedContactCardProps): ReactNode {
  const { t } = useTranslation('conversation');
  return (
    <BubbleCard style={styles.card}>
      <View style={styles.row}>
        <Avatar id={name ?? ''} name={name ?? ''} size={size.avatarHeader} />
        <Text variant="headline" style={styles.text}>
          {name ?? t('kinds.contact_card')}
        </Text>
      </View>
      {phones.map((phone, index) => (
        <AddressRow key={index} icon={Phone} label={formatPhone(phone)} url={createPhoneUrl(phone)} />
      ))}
      {emails.map((email, index) => (
        <AddressRow key={index} icon={Mail} label={email} url={createEmailUrl(email)} />
      ))}
    </BubbleCard>
  );
}

function AddressRow({ icon, label, url }: { icon: LucideIcon; label: string; url: string }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Pressable role="link" onPress={() => openUrl(url)} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color="accentText" />
      </View>
      <Text variant="subhead" weight={500} color="accentText" style={styles.text}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: size.touchTarget },
  icon: { width: size.avatarHeader, alignItems: 'center' },
  text: { flexShrink: 1 },
});
