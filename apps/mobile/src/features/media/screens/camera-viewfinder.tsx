import { radius, spacing } from '@inbox/design-tokens';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../device/device';
import type { TemporaryAttachment, ViewfinderHandle, ViewfinderProps } from '../../../device/media/media-device';
import { IconButton } from '../../../ui/controls/icon-button';
import { Pressable } from '../../../ui/controls/pressable';
import { Chip } from '../../../ui/display/chip';
import { Circle } from '../../../ui/display/circle';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { Spinner } from '../../../ui/feedback/spinner';
import { useToast } from '../../../ui/feedback/toast';
import { createThemedStyles } from '../../../ui/theme/theme';

const NEXT_FLASH_MODE = { off: 'auto', auto: 'on', on: 'off' } as const;
const SHUTTER_SIZE = 62;

export type CameraSettings = Pick<ViewfinderProps, 'facing' | 'flash'>;

interface CameraViewfinderProps {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (photo: TemporaryAttachment) => void;
}

export function CameraViewfinder({ settings, onSettingsChange, onCapture }: CameraViewfinderProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const showToast = useToast();
  const { media, haptics } = useDevice();
  // A notification can open another screen above this one, which must release the camera.
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'unavailable'>('starting');
  const { facing, flash } = settings;

  async function takePhoto(): Promise<void> {
    if (viewfinderRef.current === null) {
      return;
    }
    haptics.play('impact');
    setStatus('capturing');
    try {
      onCapture(await viewfinderRef.current.takePhoto());
    } catch {
      setStatus('ready');
      showToast({ message: t('camera.captureFailed') });
    }
  }

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.unavailableTitle')}
        message={t('camera.unavailableMessage')}
        action={{ label: t('common:retry'), onPress: () => setStatus('starting') }}
      />
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {isFocused && (
          <media.camera.Viewfinder
            ref={viewfinderRef}
            {...settings}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('unavailable')}
          />
        )}
        <View style={styles.flashLabel}>
          {flash !== 'off' && <Chip icon={Zap} tone="warning" label={t(`camera.flash.${flash}`)} />}
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={flash === 'off' ? ZapOff : Zap}
          isFilled={flash === 'on'}
          variant="muted"
          label={t(`camera.flash.${flash}`)}
          onPress={() => onSettingsChange({ facing, flash: NEXT_FLASH_MODE[flash] })}
        />
        <Pressable
          aria-label={t('camera.takePhoto')}
          aria-busy={status === 'capturing'}
          disabled={status !== 'ready'}
          onPress={() => void takePhoto()}
          style={styles.shutterRing}
        >
          <Circle size={SHUTTER_SIZE} style={styles.shutter}>
            {status === 'capturing' && <Spinner color="background" />}
          </Circle>
        </Pressable>
        <IconButton
          icon={SwitchCamera}
          variant="muted"
          label={t('camera.switchCamera')}
          onPress={() => onSettingsChange({ flash, facing: facing === 'back' ? 'front' : 'back' })}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flex: 1,
    marginTop: spacing.xs,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  flashLabel: { flexDirection: 'row', justifyContent: 'center', padding: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xxxl,
  },
  shutterRing: { padding: spacing.xs, borderWidth: 3, borderColor: colors.onAccent, borderRadius: radius.pill },
  shutter: { backgroundColor: colors.onAccent },
}));
