import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from './media-device';
import { preparePhoto } from './prepare-photo';

export const nativeCamera: Camera = {
  async requestPermission() {
    const { granted } = await CameraPermissions.requestCameraPermissionsAsync();
    return granted;
  },
  Viewfinder: NativeViewfinder,
};

function NativeViewfinder({ ref, facing, flash, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) {
        throw new Error('takePhoto was called after the viewfinder was unmounted');
      }
      const { uri } = await cameraRef.current.takePictureAsync();
      return preparePhoto(uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={flash}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
