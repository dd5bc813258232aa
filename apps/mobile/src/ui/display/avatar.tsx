import { getAvatarColors, size as sizes, type ColorRole } from '@inbox/design-tokens';
import { getInitials, type ChannelType } from '@inbox/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme';
import { ChannelIcon } from './channel-icon';
import { Circle } from './circle';
import { Icon } from './icon';
import { Initials } from './initials';

const MIN_SIZE_FOR_TWO_INITIALS = 32;
const PERSON_ICON_SIZE_RATIO = 0.55;
const CHANNEL_ICON_SIZE_RATIO = 0.38;
const MIN_CHANNEL_ICON_SIZE = 16;
const CHANNEL_RING_WIDTH = 2;

interface AvatarProps {
  /** Selects the colors. */
  id: string;
  name: string;
  size?: number;
  /** Covers the initials once it has loaded. */
  imageUrl?: string | null;
  channelType?: ChannelType;
  /** The color behind the avatar, which separates it from the channel icon. */
  ringColor?: ColorRole;
}

export function Avatar({
  id,
  name,
  size = sizes.avatarRow,
  imageUrl,
  channelType,
  ringColor = 'background',
}: AvatarProps): ReactNode {
  const { scheme, colors } = useTheme();
  const { background, foreground } = getAvatarColors(id, scheme);
  const initialCount = size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2;
  const initials = Array.from(getInitials(name)).slice(0, initialCount).join('');
  const channelIconSize = Math.max(Math.round(size * CHANNEL_ICON_SIZE_RATIO), MIN_CHANNEL_ICON_SIZE);
  const channelRingSize = channelIconSize + 2 * CHANNEL_RING_WIDTH;

  return (
    <Circle size={size} backgroundColor={background}>
      {initials ? (
        <Initials initials={initials} containerSize={size} color={foreground} />
      ) : (
        <UserRound size={size * PERSON_ICON_SIZE_RATIO} color={foreground} />
      )}
      {imageUrl ? (
        <Image source={{ uri: imageUrl }} style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]} />
      ) : null}
      {channelType && (
        <Circle size={channelRingSize} backgroundColor={colors[ringColor]} style={styles.channelRing}>
          <ChannelIcon type={channelType} size={channelIconSize} />
        </Circle>
      )}
    </Circle>
  );
}

export function UnassignedAvatar({ size = sizes.avatarAssignee }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle size={size} style={[styles.unassigned, { borderColor: colors.textTertiary }]}>
      <Icon icon={UserRound} size={Math.round(size * PERSON_ICON_SIZE_RATIO)} color="textTertiary" />
    </Circle>
  );
}

const styles = StyleSheet.create({
  channelRing: { position: 'absolute', bottom: -4, end: -4 },
  unassigned: { borderWidth: 1, borderStyle: 'dashed' },
});
