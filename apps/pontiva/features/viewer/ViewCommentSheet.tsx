import { commentDraft } from '@pontiva/contract/schemas/comments';
import { useReadOrder } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { FormText } from '@/components/form/fields';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Unloaded } from '@/components/ui/Placeholder';
import { Sheet } from '@/components/ui/Sheet';
import { corner } from '@/constants/tokens';
import { useIsOnline } from '@/lib/connection';
import { flashToast } from '@/lib/feedback';
import type { LocalFile } from '@/lib/files/local-file';
import { useAskBeforeClosing } from '@/lib/leaving';
import { useIdentity } from '@/lib/login/state';
import { themedStyles } from '@/lib/theme';
import { AudienceChoice } from '../comments/AudienceChoice';
import { queueComment } from '../offline/comments';

interface ViewCommentOptions {
  orderId: string;
  photo: LocalFile;
  onClose: () => void;
}

const usualRemarks = [
  'The margin is unclear here.',
  'There is too little clearance here.',
  'Please scan this area again.',
];

const useStyles = themedStyles((palette) => ({
  photo: { height: 200, borderRadius: corner.field, backgroundColor: palette.backdrop },
}));

function CommentForm({
  orderId,
  orderNumber,
  photo,
  onClose,
}: ViewCommentOptions & { orderNumber: number }): ReactNode {
  const [styles, online, isStaff] = [
    useStyles(),
    useIsOnline(),
    useIdentity().member.role !== 'client',
  ];
  const form = useApiForm({
    schema: commentDraft,
    defaultValues: { text: '', internal: false },
    send: ({ text, internal }) =>
      queueComment({ orderId, orderNumber, text, internal, photos: [photo] }),
    onDone: (queued) => {
      if (!queued) return;
      flashToast({
        text: online ? 'Added to the comments.' : 'It will be posted when you reconnect.',
      });
      onClose();
    },
  });
  const leave = useAskBeforeClosing(form.unsaved, onClose);
  return (
    <Sheet
      title="Comment on this view"
      width={560}
      onClose={leave}
      footer={
        <Button
          grow
          icon="send"
          label="Post to comments"
          busy={form.sending}
          onPress={form.submit}
        />
      }
    >
      <Image
        source={{ uri: photo.uri }}
        aria-label="The view that will be posted"
        resizeMode="contain"
        style={styles.photo}
      />
      <FormText form={form} name="text" label="Remark" placeholder="Optional" multiline />
      {isStaff && (
        <>
          <ChipStrip>
            {usualRemarks.map((remark) => (
              <Chip
                key={remark}
                label={remark}
                onPress={() =>
                  form.setValue('text', `${form.getValues('text')} ${remark}`.trim(), {
                    shouldDirty: true,
                  })
                }
              />
            ))}
          </ChipStrip>
          <AudienceChoice
            internal={form.watch('internal') === true}
            onChange={(internal) => form.setValue('internal', internal)}
          />
        </>
      )}
    </Sheet>
  );
}

export function ViewCommentSheet(options: ViewCommentOptions): ReactNode {
  const order = useReadOrder(options.orderId);
  if (order.data) return <CommentForm {...options} orderNumber={order.data.number} />;
  return (
    <Sheet title="Comment on this view" onClose={options.onClose}>
      <Unloaded query={order} />
    </Sheet>
  );
}
