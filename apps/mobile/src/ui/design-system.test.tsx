import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, View } from 'react-native';
import { createFakeDevice } from '../../test/fake-device';
import { DeviceContext } from '../device/device';
import { i18n } from '../i18n/i18n';
import { Button } from './controls/button';
import { useToast } from './feedback/toast';
import { TextInput } from './forms/text-input';
import { ListCell } from './layout/list-cell';
import { Sheet } from './sheets/sheet';
import { Text } from './text/text';
import { UiProvider } from './ui-provider';

async function renderComponent(component, language = 'en') {
  await i18n.changeLanguage(language);
  render(
    <DeviceContext value={createFakeDevice()}>
      <UiProvider colorScheme="light">{component}</UiProvider>
    </DeviceContext>,
  );
}

describe('Text', () => {
  it.each([
    ['Hello', { fontFamily: 'latin-400', writingDirection: 'ltr' }],
    ['مرحبا', { fontFamily: 'arabic-400', writingDirection: 'rtl' }],
    ['iPhone 15 متوفر عندكم؟', { fontFamily: 'arabic-400', writingDirection: 'rtl' }],
    ['الإشعارات \u2066Oud and Amber\u2069', { fontFamily: 'arabic-400', writingDirection: 'rtl' }],
    ['+966 50 123 4567', { fontFamily: 'latin-400', writingDirection: 'ltr' }],
  ])('styles %s by its script', async (content, expectedStyle) => {
    await renderComponent(<Text testID="text">{content}</Text>);

    expect(screen.getByTestId('text')).toHaveStyle(expectedStyle);
  });

  it.each([
    ['en', 'start', 'left'],
    ['en', 'content', 'right'],
    ['ar', 'content', 'left'],
  ] as const)(
    'aligns Arabic in the %s interface with align=%s to the logical %s',
    async (language, align, textAlign) => {
      await renderComponent(<Text align={align}>مرحبا</Text>, language);

      expect(screen.getByText('مرحبا')).toHaveStyle({ textAlign });
    },
  );

  it('marks the direction of Arabic that starts with a Latin word', async () => {
    await renderComponent(<Text>iPhone متوفر عندكم؟</Text>);

    expect(screen.getByText('\u200FiPhone متوفر عندكم؟')).toBeOnTheScreen();
  });

  it('isolates a phone number in Arabic', async () => {
    await renderComponent(<Text>اتصل على +966 50 123 4567</Text>);

    expect(screen.getByText('اتصل على \u2066+966 50 123 4567\u2069')).toBeOnTheScreen();
  });
});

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

describe('a toast', () => {
  const onUndo = jest.fn();

  function ArchiveButton() {
    const showToast = useToast();
    return (
      <Button
        label="Archive"
        onPress={() => showToast({ message: 'Archived', action: { label: 'Undo', onPress: onUndo } })}
      />
    );
  }

  function SheetButton() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open sheet" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <Text>Content</Text>
        </Sheet>
      </>
    );
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    await renderComponent(
      <>
        <ArchiveButton />
        <SheetButton />
      </>,
    );
    fireEvent.press(screen.getByText('Archive'));
  });
  afterEach(() => jest.useRealTimers());

  it('runs its action', () => {
    fireEvent.press(screen.getByText('Undo'));

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('does not cover a sheet that opens later', () => {
    fireEvent.press(screen.getByText('Open sheet'));

    expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  });

  it('disappears after a timeout', () => {
    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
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

it('ignores the layout event of a list row that has been removed', async () => {
  const createList = (names) => (
    <FlashList data={names} renderItem={({ item }) => <View testID={item} />} CellRendererComponent={ListCell} />
  );
  render(createList(['Layla', 'Daniel']));
  await screen.findByTestId('Daniel');
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[1].findByType(View).props;

  screen.rerender(createList(['Layla']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
