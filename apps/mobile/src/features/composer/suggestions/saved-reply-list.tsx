import { spacing } from '@inbox/design-tokens';
import { normalizeSearchText, renderSavedReply, type Conversation } from '@inbox/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectCurrentUser } from '../../../store/auth/auth-slice';
import { useAppSelector } from '../../../store/hooks';
import { Pressable } from '../../../ui/controls/pressable';
import { Divider } from '../../../ui/display/divider';
import { SHEET_PADDING } from '../../../ui/sheets/sheet-parts';
import { NoMatchText } from '../../../ui/sheets/sheet-texts';
import { Text, TextSpan } from '../../../ui/text/text';
import { ListQueryFallback } from '../../requests/list-query-fallback';
import { useGetSavedRepliesQuery } from './saved-replies-api';
import { filterSavedReplies } from './saved-reply-search';

const MAX_ROW_COUNT = 50;

interface SavedReplyListProps {
  contact: Conversation['contact'];
  query: string;
  /** Receives the reply's body with the names filled in. */
  onSelect: (body: string) => void;
}

export function SavedReplyList({ contact, query, onSelect }: SavedReplyListProps): ReactNode {
  const { t } = useTranslation('composer');
  const agentName = useAppSelector(selectCurrentUser)?.displayName ?? '';
  const savedRepliesQuery = useGetSavedRepliesQuery();
  const savedReplies = savedRepliesQuery.data;

  if (!savedReplies) {
    return <ListQueryFallback query={savedRepliesQuery} />;
  }
  const matches = filterSavedReplies(savedReplies, query).slice(0, MAX_ROW_COUNT);
  if (matches.length === 0) {
    const message = savedReplies.length === 0 ? t('savedReplies.empty') : t('savedReplies.noMatch', { query });
    return <NoMatchText>{message}</NoMatchText>;
  }

  return matches.map(({ id, shortcut, body }, index) => {
    const renderedBody = renderSavedReply(body, { contact: contact.name, agent: agentName });
    const matchLength = normalizeSearchText(shortcut).startsWith(normalizeSearchText(query)) ? query.length : 0;
    return (
      <Fragment key={id}>
        {index > 0 && <Divider />}
        <Pressable feedback="highlight" onPress={() => onSelect(renderedBody)} style={styles.row}>
          <Text weight={500} numberOfLines={1}>
            <TextSpan color="accentText">{`/${shortcut.slice(0, matchLength)}`}</TextSpan>
            {shortcut.slice(matchLength)}
          </Text>
          <Text variant="subhead" color="textSecondary" numberOfLines={1}>
            {renderedBody}
          </Text>
        </Pressable>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SHEET_PADDING, paddingHorizontal: SHEET_PADDING, paddingVertical: spacing.sm },
});
