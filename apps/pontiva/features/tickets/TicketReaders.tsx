import { useIsFocused } from 'expo-router';
import { lazy, Suspense, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { TextBox } from '@/components/ui/TextBox';
import { useIsWide } from '@/lib/theme';
import { useKeyShortcut } from '@/lib/use-key-shortcut';
import { CameraStarting } from './CameraStarting';
import { orderOnTicket, orderTypedAs, type Finding } from './find-order';

const CameraNotLoaded = (): ReactNode => (
  <Notice
    icon="videocam-off-outline"
    text="The camera could not be loaded. Reload the page once you are online, or type the order's number."
  />
);
const TicketCamera = lazy(() =>
  import('./TicketCamera').then(
    (loaded) => ({ default: loaded.TicketCamera }),
    () => ({ default: CameraNotLoaded }),
  ),
);
const cameraHeight = 220;

/** The camera, and the box that a desk scanner types in. A desk starts with its camera off. */
export function TicketReaders({ onFound }: { onFound: (finding: Finding) => void }): ReactNode {
  const [wide, inFront] = [useIsWide(), useIsFocused()];
  const [cameraOn, setCameraOn] = useState(!wide);
  const [typed, setTyped] = useState('');
  const box = useRef<TextInput>(null);
  // A ticket's code has a slash ahead of all that matters, so it finds the box wherever the focus is.
  useKeyShortcut('/', () => box.current?.focus(), inFront);

  function submit(words: string): void {
    if (words) void orderTypedAs(words).then(onFound);
    setTyped('');
  }

  return (
    <>
      {cameraOn && inFront && (
        <Suspense fallback={<CameraStarting height={cameraHeight} />}>
          <TicketCamera
            height={cameraHeight}
            onRead={(code) => void orderOnTicket(code).then(onFound)}
          />
        </Suspense>
      )}
      <TextBox
        ref={box}
        label="Ticket, order number or tray"
        placeholder={wide ? 'Scan, or type and press Enter' : 'Type it if the code will not read'}
        autoFocus={wide}
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text.trim())}
        leading={<Icon name="barcode-outline" size={18} paint="softInk" />}
      />
      {wide && (
        <Button
          kind="outlined"
          icon={cameraOn ? 'videocam-off-outline' : 'videocam-outline'}
          label={cameraOn ? 'Turn the camera off' : 'Use the camera'}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setCameraOn(!cameraOn)}
        />
      )}
    </>
  );
}
