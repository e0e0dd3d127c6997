import { limits } from '@pontiva/contract/limits';
import { commentDraft } from '@pontiva/contract/schemas/comments';
import type { Order } from '@pontiva/queries/models';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { atBoxEnd, TextBox } from '@/components/ui/TextBox';
import { touchTarget } from '@/constants/tokens';
import type { LocalFile } from '@/lib/files/local-file';
import { usePastedFiles } from '@/lib/files/use-dropped-files';
import { useIsWide } from '@/lib/theme';
import { DraftPhotos } from '../photos/DraftPhotos';
import { photoSources } from '../photos/photo-sources';
import { AudienceChoice } from './AudienceChoice';
import {
  addDraftPhotos,
  changeDraft,
  removeDraftPhoto,
  saysSomething,
  sendDraft,
  useCommentDraft,
} from './drafts';

export interface ComposerOptions {
  order: Order;
  inputRef?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  input: { minHeight: touchTarget - 2, maxHeight: 160, paddingVertical: 11 },
  camera: { marginLeft: -12, marginRight: -8, marginVertical: -1, alignSelf: 'flex-end' },
  send: { alignSelf: 'flex-end' },
});

function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const {
    key,
    shiftKey,
    isComposing,
  }: Partial<Pick<KeyboardEvent, 'key' | 'shiftKey' | 'isComposing'>> = nativeEvent;
  return key === 'Enter' && shiftKey === false && !isComposing;
}

export function Composer({ order, inputRef }: ComposerOptions): ReactNode {
  const wide = useIsWide();
  const draft = useCommentDraft(order.id);
  const [focused, setFocused] = useState(false);
  const error = commentDraft.safeParse(draft).error?.issues[0]?.message;
  const sendable = saysSomething(draft) && !error;

  const addPhotos = (offered: LocalFile[]): void => addDraftPhotos(order.id, offered);
  usePastedFiles(addPhotos, focused);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!wide || !isPlainEnter(event)) return;
    event.preventDefault();
    if (sendable) void sendDraft(order);
  }

  return (
    <Column gap={8}>
      <DraftPhotos photos={draft.photos} onRemove={removeDraftPhoto} />
      <TextBox
        ref={inputRef}
        label="Comment"
        hideLabel
        multiline
        placeholder={draft.internal ? 'Write an internal note' : 'Write a comment'}
        value={draft.text}
        error={error}
        style={styles.input}
        onChangeText={(text) => changeDraft(order.id, { text })}
        onKeyPress={sendOnEnter}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        leading={
          <ActionMenu
            label="Add photos"
            actions={photoSources(addPhotos, limits.commentPhotos)}
            opener={(opener) => (
              <IconButton
                {...opener}
                label="Add photos"
                icon="camera-outline"
                size={20}
                paint="softInk"
                style={styles.camera}
              />
            )}
          />
        }
        trailing={
          <IconButton
            label="Send comment"
            icon="send"
            size={18}
            paint="brand"
            disabled={!sendable}
            style={[atBoxEnd, styles.send]}
            onPress={() => void sendDraft(order)}
          />
        }
      />
      <AudienceChoice
        internal={draft.internal}
        onChange={(internal) => changeDraft(order.id, { internal })}
      />
    </Column>
  );
}
