import type { ReactNode } from 'react';
import type { ComposerProps } from '../composer-mode';
import { MentionList } from './mention-list';
import { getMentionQuery, insertMention } from './mentions';
import { SavedReplyList } from './saved-reply-list';
import { getShortcutQuery, insertSavedReply } from './saved-reply-search';
import { useGetSavedRepliesQuery } from './saved-replies-api';
import { SuggestionPanel } from './suggestion-panel';

interface SuggestionsProps extends Omit<ComposerProps, 'onModeChange'> {
  text: string;
  onChangeText: (text: string) => void;
}

/** Offers saved replies after a slash, and in a note offers colleagues after an at sign. */
export function Suggestions({ conversation, mode, text, onChangeText }: SuggestionsProps): ReactNode {
  // Subscribing before the first slash makes the list open at once, and caches it for offline use.
  useGetSavedRepliesQuery();
  const shortcutQuery = getShortcutQuery(text);
  const mentionQuery = mode.type === 'note' ? getMentionQuery(text) : null;

  if (shortcutQuery !== null) {
    return (
      <SuggestionPanel>
        <SavedReplyList
          contact={conversation.contact}
          query={shortcutQuery}
          onSelect={(body) => onChangeText(insertSavedReply(text, body))}
        />
      </SuggestionPanel>
    );
  }
  if (mentionQuery !== null) {
    return (
      <MentionList
        conversation={conversation}
        query={mentionQuery}
        onSelect={(displayName) => onChangeText(insertMention(text, displayName))}
      />
    );
  }
  return null;
}
