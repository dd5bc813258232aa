import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import type { SheetVisibilityProps } from '../../ui/sheets/sheet';

interface PermissionSheetProps extends SheetVisibilityProps {
  permission: 'camera' | 'microphone';
}

export function PermissionSheet({ permission, isOpen, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { links } = useDevice();

  function openSettings(): void {
    onClose();
    void links.openSystemSettings();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon={permission === 'camera' ? CameraOff : MicOff}
      title={t(`permissions.${permission}.title`)}
      message={t(`permissions.${permission}.message`)}
      confirmLabel={t('common:openSettings')}
      cancelLabel={t('common:notNow')}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
