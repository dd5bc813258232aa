import { hasActiveFilters, type InboxFilters } from '../../../store/conversations/inbox-filters';
import { inboxFiltersChanged, selectInboxFilters } from '../../../store/conversations/inbox-filters-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentWorkspaceId } from '../../../store/workspaces/workspaces-slice';

interface InboxFilterControls {
  filters: InboxFilters;
  isFiltered: boolean;
  updateFilters: (changes: InboxFilters) => void;
  clearFilters: () => void;
}

export function useInboxFilters(): InboxFilterControls {
  const dispatch = useAppDispatch();
  const workspaceId = useAppSelector(selectCurrentWorkspaceId);
  const filters = useAppSelector(selectInboxFilters);

  function setFilters(nextFilters: InboxFilters): void {
    if (workspaceId) {
      dispatch(inboxFiltersChanged({ workspaceId, filters: nextFilters }));
    }
  }

  return {
    filters,
    isFiltered: hasActiveFilters(filters),
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters({}),
  };
}
