import type { ConversationStatus } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import type { Tone } from '../../ui/theme/tones';

export const STATUS_APPEARANCE: Record<ConversationStatus, { icon: LucideIcon; tone: Tone }> = {
  open: { icon: Inbox, tone: 'neutral' },
  pending: { icon: Hourglass, tone: 'warning' },
  resolved: { icon: CircleCheck, tone: 'success' },
  archived: { icon: Archive, tone: 'neutral' },
};
