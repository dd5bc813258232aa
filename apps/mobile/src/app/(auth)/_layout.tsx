export { StackLayout as default } from '../../features/navigation/stack-layout';

export const unstable_settings = { anchor: 'sign-in' };
