import { useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/store-types';

export interface HistoryPage {
  status: 'idle' | 'loading' | 'failed';
  loadPage: () => void;
}

/** Tracks the request for the next page at one end of the thread. */
export function useHistoryPage(hasNextPage: boolean, loadNextPage: AppThunk<Promise<void>>): HistoryPage {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<HistoryPage['status']>('idle');

  function loadPage(): void {
    if (!hasNextPage || status === 'loading') {
      return;
    }
    setStatus('loading');
    dispatch(loadNextPage).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return { status: hasNextPage ? status : 'idle', loadPage };
}
