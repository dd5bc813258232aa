export { WorkspacesScreen as default } from '../../features/workspaces/workspaces-screen';
