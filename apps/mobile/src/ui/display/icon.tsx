import { size as sizes, type ColorRole } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Forward from 'lucide-react-native/icons/forward';
import LogOut from 'lucide-react-native/icons/log-out';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../theme/direction';
import { useTheme } from '../theme/theme';

const DIRECTIONAL_ICONS = new Set<LucideIcon>([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  ExternalLink,
  Forward,
  LogOut,
  Reply,
  Send,
]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'text', isFilled = false }: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
