import { radius, spacing } from '@inbox/design-tokens';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentWorkspace } from '../../store/workspaces/workspaces-slice';
import { Pressable } from '../../ui/controls/pressable';
import { CountBadge, formatCount } from '../../ui/display/count-badge';
import { Icon } from '../../ui/display/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/text/text';
import { createThemedStyles } from '../../ui/theme/theme';

const TABS = [
  { name: 'inbox', routeName: 'index', icon: Inbox },
  { name: 'contacts', routeName: 'contacts', icon: Users },
  { name: 'settings', routeName: 'settings', icon: Settings },
] as const;

interface TabRoute {
  key: string;
  name: string;
}

interface TabBarProps {
  routes: TabRoute[];
  selectedIndex: number;
  onSelect: (route: TabRoute) => void;
}

export function TabBar({ routes, selectedIndex, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unreadCount = useAppSelector((state) => selectCurrentWorkspace(state)?.unreadCount ?? 0);

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {TABS.map((tab) => {
        const route = routes.find(({ name }) => name === tab.routeName);
        return (
          route && (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={route === routes[selectedIndex]}
              unreadCount={tab.name === 'inbox' ? unreadCount : 0}
              onPress={() => onSelect(route)}
            />
          )
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ tab, isSelected, unreadCount, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textTertiary';
  const label = t(`tabs.${tab.name}`);

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      accessibilityHint={unreadCount > 0 ? t('unreadCount', { formattedCount: formatCount(unreadCount) }) : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={tab.icon} color={color} />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <Text
        variant="caption"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.accentSoft },
  badge: { position: 'absolute', top: -5, start: 35, width: 56, alignItems: 'flex-start' },
}));
