import { channelColors, channelGlyphPaths } from '@inbox/design-tokens';
import { ThemeIcon } from '@mantine/core';
import { Globe, Webhook } from 'lucide-react';
import type { ReactElement } from 'react';

const GLYPH_SIZE = '58%';

interface ChannelIconProps {
  type: keyof typeof channelColors;
  size: number;
}

export function ChannelIcon({ type, size }: ChannelIconProps): ReactElement {
  const GenericIcon = type === 'webchat' ? Globe : Webhook;
  return (
    <ThemeIcon size={size} color={channelColors[type]} aria-hidden>
      {type === 'webchat' || type === 'other' ? (
        <GenericIcon size={GLYPH_SIZE} />
      ) : (
        <svg viewBox="0 0 24 24" width={GLYPH_SIZE} fill="currentColor">
          <path d={channelGlyphPaths[type]} />
        </svg>
      )}
    </ThemeIcon>
  );
}
