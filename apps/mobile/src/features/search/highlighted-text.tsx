import { isolateNumberGroups } from '@inbox/domain';
import type { ReactNode } from 'react';
import { detectScript } from '../../ui/text/fonts';
import { Text, TextSpan, type TextProps } from '../../ui/text/text';
import { useTheme } from '../../ui/theme/theme';
import { findMatch } from './text-match';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  search: string;
}

export function HighlightedText({ text, search, ...props }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  // Numbers are isolated before the text is split, because a match can cover part of a phone number.
  const displayText = detectScript(text) === 'arabic' ? isolateNumberGroups(text) : text;
  const match = findMatch(displayText, search);
  if (!match) {
    return <Text {...props}>{text}</Text>;
  }

  // Only colors mark the match. A different font weight would break the joining of Arabic letters.
  return (
    <Text {...props} content={text}>
      <TextSpan>{displayText.slice(0, match.start)}</TextSpan>
      <TextSpan testID="search-match" color="accentText" style={{ backgroundColor: colors.accentSoft }}>
        {displayText.slice(match.start, match.end)}
      </TextSpan>
      <TextSpan>{displayText.slice(match.end)}</TextSpan>
    </Text>
  );
}
