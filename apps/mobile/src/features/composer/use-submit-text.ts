import { useEffect, useRef } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { editMessage } from '../../store/messages/message-thunks';
import { useServerAction } from '../requests/use-server-action';
import { REPLY_MODE, type ComposerProps } from './composer-mode';
import { findMentionedUserIds } from './suggestions/mentions';
import { useMentionableMembers } from './suggestions/use-mentionable-members';
import { useEnqueueMessage } from './use-enqueue-message';

/** Returns the function that submits `body` in the current mode. If that fails, the composer keeps its text. */
export function useSubmitText(
  { conversation, mode, onModeChange }: ComposerProps,
  clearText: () => void,
): (body: string) => void {
  const dispatch = useAppDispatch();
  const runServerAction = useServerAction();
  const enqueueMessage = useEnqueueMessage(conversation.id);
  const mentionableMembers = useMentionableMembers(conversation);
  const currentModeRef = useRef(mode);

  useEffect(() => {
    currentModeRef.current = mode;
  }, [mode]);

  function resetComposer(): void {
    clearText();
    onModeChange(REPLY_MODE);
  }

  return (body) => {
    switch (mode.type) {
      case 'reply':
        enqueueMessage({ kind: 'text', body, replyTo: mode.quote }, resetComposer);
        break;
      case 'note':
        // The composer stays in note mode, so that a second note cannot reach the customer by mistake.
        enqueueMessage(
          { kind: 'note', body, mentionedUserIds: findMentionedUserIds(body, mentionableMembers) },
          clearText,
        );
        break;
      case 'edit':
        runServerAction(async () => {
          if (body !== mode.message.body) {
            await dispatch(editMessage(mode.message.id, body));
          }
          // During a slow request the user can start a note, which must not turn into a reply.
          if (currentModeRef.current === mode) {
            resetComposer();
          }
        });
        break;
    }
  };
}
