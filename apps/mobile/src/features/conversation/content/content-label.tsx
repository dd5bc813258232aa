import type { MessageContent } from '@inbox/domain';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BubbleSection, IconLabel, type IconLabelProps } from '../bubble/bubble-parts';

/** The line at the top of a bubble whose text would otherwise look like an ordinary message. */
export function ContentLabel({ content }: { content: MessageContent }): ReactNode {
  const { t } = useTranslation('conversation');
  const labelsByType: Partial<Record<MessageContent['type'], IconLabelProps>> = {
    note: { icon: Lock, label: t('content.note'), color: 'warning' },
    button_reply: { icon: Pointer, label: t('content.buttonReply') },
    template: { icon: LayoutTemplate, label: t('kinds.template') },
  };
  const labelProps = labelsByType[content.type];
  return (
    labelProps && (
      <BubbleSection>
        <IconLabel {...labelProps} />
      </BubbleSection>
    )
  );
}
