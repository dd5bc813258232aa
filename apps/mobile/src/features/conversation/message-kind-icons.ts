import type { MessageKind } from '@inbox/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ContactRound from 'lucide-react-native/icons/contact-round';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sticker from 'lucide-react-native/icons/sticker';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Video from 'lucide-react-native/icons/video';

export const MESSAGE_KIND_ICONS = {
  text: undefined,
  system: undefined,
  image: Image,
  video: Video,
  document: FileText,
  voice: Mic,
  audio: Headphones,
  sticker: Sticker,
  location: MapPin,
  contact_card: ContactRound,
  order: ShoppingBag,
  template: LayoutTemplate,
  note: StickyNote,
  unsupported: CircleQuestionMark,
} satisfies Record<MessageKind, LucideIcon | undefined>;
