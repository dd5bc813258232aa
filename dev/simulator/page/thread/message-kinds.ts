import {
  AtSign,
  CircleDashed,
  CircleQuestionMark,
  ContactRound,
  FileText,
  Image,
  MapPin,
  Megaphone,
  Mic,
  Music,
  ShoppingBag,
  Sticker,
  Video,
  type LucideIcon,
} from 'lucide-react';
import type { MessageResponse } from '../../src/control/control-responses';
import type { CustomerContent } from '../../src/schemas';

interface SampleMessage {
  label: string;
  icon: LucideIcon;
  content: CustomerContent;
}

export const sampleMessages: SampleMessage[] = [
  { label: 'Photo', icon: Image, content: { kind: 'image' } },
  { label: 'Video', icon: Video, content: { kind: 'video' } },
  { label: 'Voice message', icon: Mic, content: { kind: 'voice' } },
  { label: 'Audio file', icon: Music, content: { kind: 'audio' } },
  { label: 'Document', icon: FileText, content: { kind: 'document' } },
  { label: 'Sticker', icon: Sticker, content: { kind: 'sticker' } },
  {
    label: 'Location',
    icon: MapPin,
    content: { kind: 'location', latitude: 24.7114, longitude: 46.6744, name: 'Olaya, Riyadh' },
  },
  {
    label: 'Contact card',
    icon: ContactRound,
    content: { kind: 'contact_card', name: 'Mona Haddad', phone: '+966555010143' },
  },
  {
    label: 'Order',
    icon: ShoppingBag,
    content: { kind: 'order', productId: 'AMBER-100', quantity: 2, unitPrice: 380 },
  },
  { label: 'Reply to an ad', icon: Megaphone, content: { kind: 'ad_reply', text: 'Is this offer still on?' } },
  { label: 'Story reply', icon: CircleDashed, content: { kind: 'story_reply', text: 'How much is this one?' } },
  { label: 'Story mention', icon: AtSign, content: { kind: 'story_mention' } },
  { label: 'Unsupported message', icon: CircleQuestionMark, content: { kind: 'unsupported' } },
];

export function findSampleMessage(kind: string): SampleMessage | undefined {
  return sampleMessages.find(({ content }) => content.kind === kind);
}

export function describeMessage({ kind, text }: MessageResponse): string {
  return text ?? findSampleMessage(kind)?.label ?? 'Shared content';
}
