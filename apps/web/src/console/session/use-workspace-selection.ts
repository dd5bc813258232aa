import { useLocalStorage } from '@mantine/hooks';
import { useEffect } from 'react';
import { useLocation, useNavigate, useSearchParams } from 'react-router';

interface WorkspaceSelection {
  selectedId: string | undefined;
  selectWorkspace: (workspaceId: string) => void;
}

/** A switch is a navigation to the current section, so that a page with unsaved changes can block it. */
export function useWorkspaceSelection(): WorkspaceSelection {
  const navigate = useNavigate();
  const [, section = ''] = useLocation().pathname.split('/');
  const [searchParams] = useSearchParams();
  const requestedId = searchParams.get('workspaceId');
  const [storedId, setStoredId] = useLocalStorage({
    key: 'inbox-workspace-id',
    getInitialValueInEffect: false,
    sync: false,
  });

  useEffect(() => {
    if (requestedId !== null) {
      setStoredId(requestedId);
    }
  }, [requestedId, setStoredId]);

  return {
    selectedId: requestedId ?? storedId,
    selectWorkspace: (workspaceId) => void navigate(`/${section}?workspaceId=${workspaceId}`),
  };
}
