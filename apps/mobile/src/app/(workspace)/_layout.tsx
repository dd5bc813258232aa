export { WorkspaceLayout as default } from '../../features/navigation/workspace-layout';

export const unstable_settings = { anchor: '(tabs)' };
