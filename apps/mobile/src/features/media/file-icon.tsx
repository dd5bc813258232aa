import type { ColorRole } from '@inbox/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/display/icon';

const ICONS_BY_MIME: { mimePattern: RegExp; icon: LucideIcon; color: ColorRole }[] = [
  { mimePattern: /pdf/, icon: FileText, color: 'danger' },
  { mimePattern: /spreadsheet|excel|csv/, icon: FileSpreadsheet, color: 'success' },
  { mimePattern: /presentation|powerpoint/, icon: Presentation, color: 'warning' },
  { mimePattern: /word|^text/, icon: FileText, color: 'accentText' },
  { mimePattern: /zip|compressed/, icon: FileArchive, color: 'textSecondary' },
  { mimePattern: /^image/, icon: Image, color: 'accentText' },
  { mimePattern: /^video/, icon: Video, color: 'accentText' },
];

export function FileIcon({ mime, size }: { mime: string; size?: number }): ReactNode {
  const match = ICONS_BY_MIME.find(({ mimePattern }) => mimePattern.test(mime));
  return <Icon icon={match?.icon ?? File} color={match?.color ?? 'textSecondary'} size={size} />;
}
