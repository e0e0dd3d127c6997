import { CameraView, useCameraPermissions } from 'expo-camera';
import { use, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { corner } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { useLatest } from '@/lib/use-latest';
import { cameraHint, openCameraSettings, prepareDecoder } from './camera-access';
import { CameraStarting } from './CameraStarting';

interface TicketCameraOptions {
  height: number;
  onRead: (code: string) => void;
}

const decoderPrepared = prepareDecoder();
const outOfViewMs = 3000;

const useStyles = themedStyles((palette) => ({
  finder: {
    borderRadius: corner.card,
    backgroundColor: palette.backdrop,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  aim: {
    height: '72%',
    aspectRatio: 1,
    borderRadius: corner.card,
    borderWidth: 3,
    borderColor: palette.brandSoft,
  },
}));

function Viewfinder({
  height,
  onRead,
  onFailure,
}: TicketCameraOptions & { onFailure: () => void }): ReactNode {
  const styles = useStyles();
  // In a browser the camera keeps calling the first handler that it was given.
  const latestOnRead = useLatest(onRead);

  // A code is reported many times a second, and counts once for as long as it stays in view.
  const lastSeenAt = useRef(new Map<string, number>());
  function onSeen({ data }: { data: string }): void {
    const unseenFor = Date.now() - (lastSeenAt.current.get(data) ?? 0);
    lastSeenAt.current.set(data, Date.now());
    if (unseenFor > outOfViewMs) latestOnRead.current(data);
  }

  return (
    <View role="img" aria-label="The camera's view" style={[styles.finder, { height }]}>
      <CameraView
        facing="back"
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={onSeen}
        onMountError={onFailure}
      />
      <View style={styles.aim} />
    </View>
  );
}

export function TicketCamera(options: TicketCameraOptions): ReactNode {
  use(decoderPrepared);
  const [permission, askAgain] = useCameraPermissions({ request: true });
  const [failed, setFailed] = useState(false);
  if (!permission) return <CameraStarting height={options.height} />;
  if (permission.granted && !failed)
    return <Viewfinder {...options} onFailure={() => setFailed(true)} />;

  function tryAgain(): void {
    setFailed(false);
    void askAgain();
  }
  return (
    <Card flush>
      <Placeholder
        icon="videocam-off-outline"
        title="The camera is not available"
        text={`${failed ? 'Close any other app that uses it.' : cameraHint} You can also type the order's number.`}
        action={
          <>
            {openCameraSettings && <Button label="Open Settings" onPress={openCameraSettings} />}
            <Button kind="outlined" label="Try again" onPress={tryAgain} />
          </>
        }
      />
    </Card>
  );
}
