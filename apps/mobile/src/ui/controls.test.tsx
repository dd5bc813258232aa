import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderComponent } from '../../test/render-component';
import { Button } from './controls/button';
import { TextInput } from './forms/text-input';
import { Sheet } from './sheets/sheet';
import { Text } from './text/text';

it.each([
  ['', 'right'],
  ['/', 'right'],
  ['Hello', 'left'],
])('aligns the multiline input %j to the %s in the Arabic interface', async (value, textAlign) => {
  await renderComponent(<TextInput testID="input" multiline value={value} />, 'ar');

  expect(screen.getByTestId('input')).toHaveStyle({ textAlign });
});

describe('a control with a disabledReason', () => {
  const onPress = jest.fn();

  beforeEach(async () => {
    await renderComponent(<Button label="Save" disabledReason="Offline" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button'));
  });

  it('shows the reason when pressed', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('does not run its action', () => {
    expect(onPress).not.toHaveBeenCalled();
  });
});

it('closes a sheet on Android Back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderComponent(
    <Sheet isOpen onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  await screen.findByText('Content');
  const [, pressBack] = addEventListener.mock.lastCall;

  pressBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});
