import { useState, type ReactNode } from 'react';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import type { MessageTarget } from '../media-context';
import { AttachmentPreview } from './attachment-preview';
import { CameraViewfinder, type CameraSettings } from './camera-viewfinder';
import { RecipientHeader } from './media-header';

/** A retake keeps the camera settings and the caption. */
export function CameraCapture({ target }: { target: MessageTarget }): ReactNode {
  const [settings, setSettings] = useState<CameraSettings>({ facing: 'back', flash: 'off' });
  const [photo, setPhoto] = useState<TemporaryAttachment | null>(null);
  const [caption, setCaption] = useState('');

  function retakePhoto(typedCaption: string): void {
    setCaption(typedCaption);
    setPhoto(null);
  }

  if (photo !== null) {
    return <AttachmentPreview target={target} attachments={[photo]} initialCaption={caption} onRetake={retakePhoto} />;
  }
  return (
    <>
      <RecipientHeader conversation={target.conversation} />
      <CameraViewfinder settings={settings} onSettingsChange={setSettings} onCapture={setPhoto} />
    </>
  );
}
