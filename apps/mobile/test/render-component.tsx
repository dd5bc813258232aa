import { render } from '@testing-library/react-native';
import { DeviceContext } from '../src/device/device';
import { i18n } from '../src/i18n/i18n';
import { UiProvider } from '../src/ui/ui-provider';
import { createFakeDevice } from './fake-device';

export async function renderComponent(component, language = 'en') {
  await i18n.changeLanguage(language);
  render(
    <DeviceContext value={createFakeDevice()}>
      <UiProvider colorScheme="light">{component}</UiProvider>
    </DeviceContext>,
  );
}
