import { useDropLogo } from '@pontiva/queries/lab';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { palettes } from '@/constants/palette';
import { corner } from '@/constants/tokens';
import { chooseDocuments } from '@/lib/files/choose';
import type { LocalFile } from '@/lib/files/local-file';
import { sendFiles } from '@/lib/files/send';
import { usePicture } from '@/lib/files/use-picture';
import { explain } from '@/lib/problems';
import { themedStyles } from '@/lib/theme';

const useStyles = themedStyles((palette) => ({
  // White in dark mode too, like the paper that it is printed on.
  paper: {
    width: 96,
    height: 64,
    padding: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palettes.light.card,
  },
  logo: { width: '100%', height: '100%' },
}));

function StoredLogo({ logoKey }: { logoKey: string }): ReactNode {
  const styles = useStyles();
  const { data: uri } = usePicture('/lab/logo', { key: logoKey });
  return uri ? (
    <Image aria-label="The lab's logo" source={{ uri }} resizeMode="contain" style={styles.logo} />
  ) : null;
}

export function LogoField({ logoKey }: { logoKey: string | null }): ReactNode {
  const [styles, dropping] = [useStyles(), useDropLogo()];
  const sending = useMutation({
    mutationFn: (files: LocalFile[]) => sendFiles({ path: '/lab/logo', field: 'file', files }),
    meta: { showsErrors: true },
  });

  async function choose(): Promise<void> {
    const files = await chooseDocuments({ type: ['image/png', 'image/jpeg', 'image/webp'] });
    if (files.length > 0) sending.mutate(files);
  }

  return (
    <FieldFrame
      label="Logo"
      hint="PNG, JPEG or WebP. It is saved at once."
      error={sending.error ? explain(sending.error) : undefined}
    >
      <Row wrap>
        <View style={styles.paper}>
          {logoKey ? (
            <StoredLogo logoKey={logoKey} />
          ) : (
            <Icon name="image-outline" size={24} paint="firmLine" />
          )}
        </View>
        <Button
          kind="outlined"
          label={logoKey ? 'Replace logo' : 'Choose logo'}
          busy={sending.isPending}
          onPress={() => void choose()}
        />
        {logoKey !== null && (
          <IconButton
            label="Remove logo"
            icon="trash-outline"
            size={20}
            paint="softInk"
            onPress={() => dropping.mutate()}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
