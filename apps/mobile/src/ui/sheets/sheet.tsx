import { BottomSheetModal, BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { spacing } from '@inbox/design-tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../use-hardware-back';
import { IsInsideSheetContext } from './sheet-context';
import {
  SHEET_PADDING,
  SheetBackdrop,
  SheetBackground,
  SheetHandle,
  SheetHeader,
  type SheetHeaderProps,
} from './sheet-parts';
import { useOpenSheetRegistration } from './sheet-provider';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

const TALL_SNAP_POINTS = ['88%'];
const ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

interface SheetProps extends SheetVisibilityProps, SheetHeaderProps {
  /** Names a sheet that has no `title` for screen readers. */
  accessibilityLabel?: string;
  /** Fixes the height, so that filtering a list does not resize the sheet. */
  isTall?: boolean;
  children: ReactNode;
}

/**
 * `children` are mounted only while the sheet is open. They render in a portal, which receives new props one render
 * late, so the state of a text input belongs in a child component.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

/** Presents on mount. On unmount, the library animates the sheet out with its last content. */
function PresentedSheet({
  onClose,
  accessibilityLabel,
  isTall = false,
  children,
  ...headerProps
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const topInset = insets.top + spacing.sm;
  useOpenSheetRegistration();
  useScrollToFocusedInput(scrollViewRef, topInset);
  useHardwareBack(headerProps.onBack ?? onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // A new `title` means new content, which must not inherit the previous scroll offset.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [headerProps.title]);

  function handleDismiss(): void {
    // The ref is null after an unmount. Calling `onClose` then could close the sheet that replaced this one.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={topInset}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // The defaults merge the content into one untranslated screen-reader element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={accessibilityLabel ?? headerProps.title}
          onAccessibilityEscape={onClose}
          style={{
            paddingHorizontal: SHEET_PADDING,
            paddingBottom: Math.max(insets.bottom + spacing.sm, SHEET_PADDING),
          }}
        >
          <SheetHeader {...headerProps} />
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
