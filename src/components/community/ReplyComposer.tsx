import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type TextInputInstance } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { GalleryPermissionSheet } from '@/components/photos/GalleryPermissionSheet';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { useContentDraft } from '@/hooks/community/useContentDraft';
import { usePublish } from '@/hooks/community/usePublish';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { useApi } from '@/hooks/useMember';
import { getReplyDraftKey, REPLY_LIMITS } from '@/logic/community/draft';
import { cacheReply, refetchPost } from '@/services/community/queryCache';
import { createReply } from '@/services/community/requests';
import { createId } from '@/services/ids';
import { spacing } from '@/theme/tokens';

import { DraftPhotoRow } from './DraftPhotoRow';

interface ReplyComposerProps {
  postId: string;
  inputRef?: Ref<TextInputInstance>;
  onPublished: () => void;
}

export function ReplyComposer({ postId, inputRef, onPublished }: ReplyComposerProps): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const { draft, editor } = useContentDraft(getReplyDraftKey(postId));
  const picker = usePhotoPicker((image) => editor.addPhoto(createId(), image));
  const publisher = usePublish({
    draft,
    editor,
    limits: REPLY_LIMITS,
    async sendContent({ id, text, mediaIds }) {
      const reply = await createReply(api, postId, { id, text, mediaId: mediaIds[0] });
      cacheReply(queryClient, reply);
      void refetchPost(queryClient, api, postId);
      return reply;
    },
    onPublished,
  });
  const isBusy = publisher.isPublishing || picker.isPicking;
  const [isInputFocused, setIsInputFocused] = useState(false);
  // On a small screen or with large text, only the input fits above the keyboard.
  const isInputOnly = useIsNarrowLayout() && isInputFocused;

  function pickPhoto(): void {
    Keyboard.dismiss();
    picker.pickPhotos(REPLY_LIMITS.maxPhotoCount);
  }

  return (
    <>
      {!isInputOnly && (
        <>
          {publisher.failureMessage && <Notice tone="error" message={publisher.failureMessage} />}
          {draft.photos.map((photo) => (
            <DraftPhotoRow key={photo.photoId} editor={editor} photo={photo} compact />
          ))}
        </>
      )}
      <View style={styles.row}>
        <IconButton
          icon="image-outline"
          label="Add a photo"
          disabled={isBusy || draft.photos.length >= REPLY_LIMITS.maxPhotoCount}
          onPress={pickPhoto}
        />
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label="Your reply"
            hideLabel
            placeholder="Write a reply"
            multiline
            numberOfLines={draft.text === '' ? 1 : undefined}
            readOnly={publisher.isPublishing}
            value={draft.text}
            onChangeText={(text) => editor.updateDraft({ text })}
            onFocus={() => setIsInputFocused(true)}
            onBlur={() => setIsInputFocused(false)}
            maxCodePoints={draft.text === '' ? undefined : REPLY_LIMITS.maxLength}
            error={publisher.textError}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="tonal"
          icon="send"
          label="Send reply"
          disabled={isBusy}
          onPress={publisher.publishDraft}
        />
      </View>
      <GalleryPermissionSheet picker={picker} />
      {publisher.guidelinesSheet}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 112, paddingVertical: 11 },
});
