import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useWording } from '@/hooks/use-wording';
import { report } from '@/lib/report';

interface Props {
  /** Receives the camera once it can take a picture, and null when it stops. Must be stable. */
  onCameraChange(camera: CameraView | null): void;
}

function LivePreview({ onCameraChange }: Props): ReactNode {
  const { t } = useWording();
  const cameraRef = useRef<CameraView>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useEffect(() => () => onCameraChange(null), [onCameraChange, hasFailed]);

  if (hasFailed) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={CameraOff}
          title={t('camera.unavailable.title')}
          body={t('camera.unavailable.body')}>
          <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <View className="flex-1 justify-between bg-black p-3">
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => onCameraChange(cameraRef.current)}
        onMountError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        variant={isTorchOn ? 'primary' : 'outline'}
        icon={Flashlight}
        label={t(isTorchOn ? 'camera.light.off' : 'camera.light.on')}
        className="self-end"
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      <View className="self-center rounded-md bg-black/75 px-3 py-1.5">
        <Text variant="small" className="text-center text-white">
          {t('camera.hint')}
        </Text>
      </View>
    </View>
  );
}

/** The live preview, or the permission request. The camera runs only while the screen is focused. */
export function CameraPreview({ onCameraChange }: Props): ReactNode {
  const { t } = useWording();
  const { conditions, device } = useApp();
  const isFocused = useIsFocused();
  const isForeground = useStore(conditions, ({ foreground }) => foreground);
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const enableCamera = useAction(() =>
    permission?.canAskAgain ? requestPermission() : device.handover.openSettings()
  );

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) refreshPermission().catch(report);
  }, [isForeground, refreshPermission]);

  if (permission && !permission.granted) {
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={Camera}
          title={t('camera.permission.title')}
          body={t('camera.permission.body')}>
          <Button
            label={t(
              permission.canAskAgain ? 'camera.permission.action' : 'common.openPhoneSettings'
            )}
            onPress={enableCamera.run}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  if (!permission || !isFocused) return <View className="flex-1 bg-black" />;
  return <LivePreview onCameraChange={onCameraChange} />;
}
