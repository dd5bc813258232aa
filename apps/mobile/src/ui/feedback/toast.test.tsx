import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../test/render-component';
import { Button } from '../controls/button';
import { Sheet } from '../sheets/sheet';
import { Text } from '../text/text';
import { useToast } from './toast';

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
    await renderComponent(
      <>
        <ArchiveButton />
        <SheetButton />
      </>,
    );
    fireEvent.press(screen.getByText('Archive'));
  });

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
