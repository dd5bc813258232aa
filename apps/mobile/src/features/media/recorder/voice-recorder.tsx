import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../../device/device';
import { DiscardGuard } from '../../../ui/sheets/discard-guard';
import type { MessageTarget } from '../media-context';
import { PermissionSheet } from '../permission-sheet';
import { RecordButton, type DragZone } from './record-button';
import { HeldBar, LockedBar, ReviewBar } from './recorder-bars';
import { useVoiceRecorder } from './use-voice-recorder';

interface VoiceRecorderProps extends MessageTarget {
  /** The caller must keep this component mounted while `hasRecording` is true. */
  onRecordingChange: (hasRecording: boolean) => void;
}

/** The last child of the composer's row. Its bars cover that row. */
export function VoiceRecorder({ onRecordingChange, ...target }: VoiceRecorderProps): ReactNode {
  const { t } = useTranslation('media');
  const { haptics } = useDevice();
  const { state, progress, startRecording, lockRecording, reviewRecording, sendRecording, discardRecording } =
    useVoiceRecorder(target);
  const [dragZone, setDragZone] = useState<DragZone>('send');
  const isHeld = state.phase === 'held';
  const isHandsFree = state.phase === 'locked' || state.phase === 'review';
  const hasRecording = isHeld || isHandsFree;

  useEffect(() => onRecordingChange(hasRecording), [hasRecording, onRecordingChange]);

  // The bar covers the input, so typed text would not be visible.
  useEffect(() => {
    if (isHandsFree) {
      Keyboard.dismiss();
    }
  }, [isHandsFree]);

  function handlePressIn(): void {
    if (state.phase === 'idle') {
      haptics.play('impact');
      setDragZone('send');
      startRecording('held');
    }
  }

  function handleZoneChange(zone: DragZone): void {
    if (isHeld) {
      haptics.play('selection');
      setDragZone(zone);
    }
    if (zone === 'lock') {
      lockRecording();
    }
  }

  function handleRelease(zone: DragZone): void {
    if (isHandsFree) {
      return;
    }
    if (zone === 'send') {
      void sendRecording();
    } else if (zone === 'cancel') {
      handleDiscard();
    }
  }

  function handleTouchCancel(): void {
    if (!isHandsFree) {
      void reviewRecording('interruption');
    }
  }

  function handleDiscard(): void {
    // iOS plays no haptics while the microphone is in use.
    void discardRecording().then(() => haptics.play('warning'));
  }

  const barActions = { onDiscard: handleDiscard, onSend: () => void sendRecording() };
  return (
    <>
      {isHeld && progress && <HeldBar progress={progress} isCancelling={dragZone === 'cancel'} />}
      <RecordButton
        isHeld={isHeld}
        isCancelling={isHeld && dragZone === 'cancel'}
        isCovered={isHandsFree}
        onPressIn={handlePressIn}
        onZoneChange={handleZoneChange}
        onRelease={handleRelease}
        onTouchCancel={handleTouchCancel}
        onAccessibilityActivate={() => startRecording('locked')}
      />
      {state.phase === 'locked' && (
        <LockedBar progress={progress} onStop={() => void reviewRecording(null)} {...barActions} />
      )}
      {state.phase === 'review' && (
        <ReviewBar attachment={state.attachment} stopReason={state.stopReason} {...barActions} />
      )}
      <PermissionSheet
        permission="microphone"
        isOpen={state.phase === 'denied'}
        onClose={() => void discardRecording()}
      />
      <DiscardGuard
        hasUnsavedContent={isHandsFree}
        title={t('recorder.discardTitle')}
        message={t('recorder.discardMessage')}
        confirmLabel={t('discard')}
      />
    </>
  );
}
