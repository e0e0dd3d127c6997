import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';

export function CameraStarting({ height }: { height: number }): ReactNode {
  return (
    <Card style={{ minHeight: height, alignItems: 'center', justifyContent: 'center' }}>
      <Icon name="videocam-outline" size={28} paint="softInk" />
      <AppText centred paint="softInk">
        Starting the camera. Allow it if you are asked.
      </AppText>
    </Card>
  );
}
