import { channelColors, channelGlyphPaths } from '@inbox/design-tokens';
import type { ChannelType } from '@inbox/domain';
import { Center } from '@mantine/core';
import { Globe, Webhook } from 'lucide-react';
import type { ReactElement } from 'react';

const GLYPH_SIZE = 21;

export function ChannelIcon({ type }: { type: ChannelType }): ReactElement {
  return (
    <Center aria-hidden w={38} h={38} flex="none" bdrs="md" bg={channelColors[type]} c="white">
      <ChannelGlyph type={type} />
    </Center>
  );
}

function ChannelGlyph({ type }: { type: ChannelType }): ReactElement {
  switch (type) {
    case 'webchat':
      return <Globe size={GLYPH_SIZE} />;
    case 'other':
      return <Webhook size={GLYPH_SIZE} />;
    default:
      return (
        <svg viewBox="0 0 24 24" width={GLYPH_SIZE} fill="currentColor">
          <path d={channelGlyphPaths[type]} />
        </svg>
      );
  }
}
