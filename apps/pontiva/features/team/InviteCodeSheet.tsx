import type { Invite } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Fact } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { corner, gutter } from '@/constants/tokens';
import { copyAndSay } from '@/lib/clipboard';
import { useFormats } from '@/lib/format';
import { themedStyles, useIsWide } from '@/lib/theme';
import { roleInWords } from './role-words';

const useStyles = themedStyles((palette) => ({
  plate: { padding: gutter, borderRadius: corner.field, backgroundColor: palette.brandWash },
  code: { fontSize: 28, lineHeight: 36, letterSpacing: 4 },
}));

export function InviteCodeSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const [styles, wide, { moment }] = [useStyles(), useIsWide(), useFormats()];
  return (
    <Sheet
      title="Invite code"
      onClose={onClose}
      footer={<Button grow={!wide} label="Done" onPress={onClose} />}
    >
      <Column gap={4} style={styles.plate}>
        <AppText selectable centred variant="figure" paint="brand" style={styles.code}>
          {invite.code}
        </AppText>
        <AppText selectable centred variant="caption" paint="brand">
          {invite.link}
        </AppText>
      </Column>
      <Row>
        <Button
          grow
          kind="outlined"
          icon="link-outline"
          label="Copy link"
          onPress={() => copyAndSay(invite.link, 'Copied')}
        />
        <Button
          grow
          kind="outlined"
          icon="copy-outline"
          label="Copy code"
          onPress={() => copyAndSay(invite.code, 'Copied')}
        />
      </Row>
      <Fact label="Joins as" value={roleInWords(invite)} />
      <Fact label="Mailed to" value={invite.email} />
      <Fact
        label={invite.expired ? 'Expired' : 'Works once, until'}
        value={moment(invite.expiresAt)}
      />
    </Sheet>
  );
}
