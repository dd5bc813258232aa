import { useState } from 'react';
import { draftChanged, selectDraft } from '../../store/drafts/drafts-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ComposerMode } from './composer-mode';

/** Replies and notes each have a persisted draft. An edit has its own text, so it leaves both drafts intact. */
export function useComposerText(conversationId: string, mode: ComposerMode): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const draftMode = mode.type === 'note' ? 'note' : 'reply';
  const draft = useAppSelector((state) => selectDraft(state, conversationId, draftMode));
  const [edit, setEdit] = useState<{ mode: ComposerMode; text: string } | null>(null);

  if (mode.type === 'edit') {
    return [edit?.mode === mode ? edit.text : (mode.message.body ?? ''), (text) => setEdit({ mode, text })];
  }
  return [draft, (text) => dispatch(draftChanged({ conversationId, mode: draftMode, text }))];
}
