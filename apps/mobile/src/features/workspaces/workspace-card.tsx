import { radius, size, spacing } from '@inbox/design-tokens';
import type { Workspace } from '@inbox/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '../../ui/controls/pressable';
import { CountBadge } from '../../ui/display/count-badge';
import { Icon } from '../../ui/display/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/text/text';
import { createThemedStyles } from '../../ui/theme/theme';
import { WorkspaceAvatar } from './workspace-avatar';

interface WorkspaceCardProps {
  workspace: Workspace;
  isCurrent: boolean;
  onPress: () => void;
}

export function WorkspaceCard({ workspace, isCurrent, onPress }: WorkspaceCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      feedback="highlight"
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.card, isCurrent && styles.currentCard]}
    >
      <WorkspaceAvatar workspace={workspace} size={size.avatarRow} borderRadius={14} />
      <View style={styles.texts}>
        <Text weight={500} numberOfLines={3}>
          {workspace.name}
        </Text>
        <Text variant="subhead" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t(`roles.${workspace.role}`)}
        </Text>
      </View>
      <CountBadge count={workspace.unreadCount} />
      {isCurrent ? (
        <Icon icon={Check} size={20} color="accentText" />
      ) : (
        <Icon icon={ChevronRight} size={20} color="textTertiary" />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  currentCard: { borderColor: colors.accent },
  texts: { flex: 1 },
}));
