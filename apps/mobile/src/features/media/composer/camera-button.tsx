import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { IconButton } from '../../../ui/controls/icon-button';
import { useMediaContext, type MessageTarget } from '../media-context';
import { PermissionSheet } from '../permission-sheet';

export function CameraButton(target: MessageTarget): ReactNode {
  const { t } = useTranslation('media');
  const { camera } = useDevice().media;
  const { openMediaScreen } = useMediaContext();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function openCamera(): Promise<void> {
    if (await camera.requestPermission()) {
      openMediaScreen({ type: 'camera', target });
    } else {
      setIsPermissionDenied(true);
    }
  }

  return (
    <>
      <IconButton icon={Camera} color="textSecondary" label={t('camera.title')} onPress={() => void openCamera()} />
      <PermissionSheet permission="camera" isOpen={isPermissionDenied} onClose={() => setIsPermissionDenied(false)} />
    </>
  );
}
