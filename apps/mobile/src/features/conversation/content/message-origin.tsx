import type { MessageOrigin as Origin } from '@inbox/domain';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Forward from 'lucide-react-native/icons/forward';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BubbleSection, IconLabel } from '../bubble/bubble-parts';
import { SummaryCard } from './cards/summary-card';

export function MessageOrigin({ origin }: { origin: Origin }): ReactNode {
  const { t } = useTranslation('conversation');
  const label = t(`origins.${origin.type}`);

  switch (origin.type) {
    case 'ad':
      return (
        <SummaryCard
          icon={Megaphone}
          label={label}
          title={origin.headline}
          description={origin.body}
          url={origin.url}
        />
      );
    case 'story_reply':
      return <SummaryCard icon={CircleDashed} label={label} url={origin.url} />;
    case 'story_mention':
      return <SummaryCard icon={AtSign} label={label} url={origin.url} />;
    case 'product':
      return <SummaryCard icon={Tag} label={label} title={origin.productId} />;
    case 'forwarded':
      return (
        <BubbleSection>
          <IconLabel icon={Forward} label={label} />
        </BubbleSection>
      );
  }
}
