import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { TickBox } from '@/components/ui/Toggles';
import { useIdentity } from '@/lib/login/state';

interface AudienceOptions {
  internal: boolean;
  onChange: (internal: boolean) => void;
}

const styles = StyleSheet.create({
  row: { marginTop: -4, marginBottom: -8 },
  audience: { textAlign: 'right' },
});

/** Lets staff keep a comment from the clinic, and says who will see it. */
export function AudienceChoice({ internal, onChange }: AudienceOptions): ReactNode {
  if (useIdentity().member.role === 'client') return null;
  return (
    <Row style={styles.row}>
      <TickBox label="Internal note" value={internal} onChange={onChange} />
      <AppText
        grow
        variant={internal ? 'label' : 'caption'}
        paint={internal ? 'caution' : 'softInk'}
        style={styles.audience}
      >
        {internal ? 'Only the lab will see it' : 'The clinic will see it'}
      </AppText>
    </Row>
  );
}
