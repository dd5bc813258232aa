import { isolateText } from '@inbox/domain';
import { use, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { useGetMembersQuery } from '../../../store/server-api';
import { selectCurrentWorkspace } from '../../../store/workspaces/workspaces-slice';
import { useOpenUrl } from '../../../ui/links/use-open-url';
import { detectScript } from '../../../ui/text/fonts';
import { Text, TextSpan } from '../../../ui/text/text';
import { BubbleSection } from '../bubble/bubble-parts';
import { BubbleLongPressContext } from '../thread/thread-context';
import { splitByDirection, splitTextSpans } from './text-spans';

const NO_NAMES: string[] = [];

interface MessageTextProps {
  text: string;
  mentionedNames?: string[];
}

export function MessageText({ text, mentionedNames }: MessageTextProps): ReactNode {
  return (
    <BubbleSection>
      {splitByDirection(text).map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} mentionedNames={mentionedNames} />
      ))}
    </BubbleSection>
  );
}

function Paragraph({ text, mentionedNames = NO_NAMES }: MessageTextProps): ReactNode {
  const country = useAppSelector((state) => selectCurrentWorkspace(state)?.country);
  const openUrl = useOpenUrl();
  const openMenu = use(BubbleLongPressContext);
  const spans = useMemo(() => splitTextSpans(text, { country, mentionedNames }), [text, country, mentionedNames]);
  const hasArabic = detectScript(text) === 'arabic';

  const children = spans.map((span, index) => {
    const isolatedText = hasArabic ? isolateText(span.text) : span.text;
    switch (span.type) {
      case 'plain':
        return span.text;
      case 'mention':
        // No-break spaces, because a Latin name that wraps inside Arabic text is hard to read.
        return (
          <TextSpan key={index} color="accentText" weight={500}>
            {isolatedText.replaceAll(' ', '\u00A0')}
          </TextSpan>
        );
      case 'link':
        return (
          <TextSpan
            key={index}
            role="link"
            color="accentText"
            onPress={() => openUrl(span.url)}
            onLongPress={openMenu}
            style={styles.link}
          >
            {isolatedText}
          </TextSpan>
        );
    }
  });

  return (
    <Text align="content" content={text}>
      {children}
    </Text>
  );
}

export function NoteText({ text, mentionedUserIds }: { text: string; mentionedUserIds: string[] }): ReactNode {
  const { data: members = [] } = useGetMembersQuery();
  const mentionedNames = members
    .filter((member) => mentionedUserIds.includes(member.userId))
    .flatMap((member) => member.displayName ?? []);
  return <MessageText text={text} mentionedNames={mentionedNames} />;
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
