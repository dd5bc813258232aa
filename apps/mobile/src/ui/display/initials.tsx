import type { ReactNode } from 'react';
import { Text } from '../text/text';

const FONT_SIZE_RATIO = 0.36;
const MIN_FONT_SIZE = 11;

interface InitialsProps {
  initials: string;
  containerSize: number;
  color: string;
}

/** Ignores the system font size, because its container has a fixed size. */
export function Initials({ initials, containerSize, color }: InitialsProps): ReactNode {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(containerSize * FONT_SIZE_RATIO));
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      weight={600}
      align="center"
      style={{ color, fontSize, lineHeight: containerSize }}
    >
      {initials}
    </Text>
  );
}
