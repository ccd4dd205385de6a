import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { ComposerMenu } from '@/components/community/ComposerMenu';
import { PostPhotos } from '@/components/community/PostPhotos';
import { RoomPhotoConsent } from '@/components/community/RoomPhotoConsent';
import { SuspensionNotice } from '@/components/community/SuspensionNotice';
import { useContentDraft } from '@/hooks/community/useContentDraft';
import { usePublish } from '@/hooks/community/usePublish';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApi } from '@/hooks/useMember';
import { useAccountStatus } from '@/hooks/useProfile';
import { CATEGORY_OPTIONS, parseCategory, type Category } from '@/logic/community/content';
import { POST_DRAFT_KEY, POST_LIMITS } from '@/logic/community/draft';
import { cachePost } from '@/services/community/queryCache';
import { createPost } from '@/services/community/requests';
import { createId } from '@/services/ids';

const PLACEHOLDERS: Record<Category, string> = {
  wins: 'What went well? No win is too small.',
  advice: 'Ask a question, or pass on what helped you.',
  encouragement: 'What would you like someone to hear today?',
};

export function ComposePage(): ReactElement {
  const params = useLocalSearchParams<{
    category?: string;
    beforePhotoId?: string;
    afterPhotoId?: string;
  }>();
  const roomPhotoIds = [params.beforePhotoId, params.afterPhotoId].filter((id) => id !== undefined);
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { suspended } = useAccountStatus();
  const { draft, editor } = useContentDraft(POST_DRAFT_KEY);
  const category = draft.category ?? parseCategory(params.category) ?? 'wins';
  const picker = usePhotoPicker((image) => editor.addPhoto(createId(), image));
  const publisher = usePublish({
    draft,
    editor,
    limits: POST_LIMITS,
    async sendContent(submission) {
      const post = await createPost(api, { ...submission, category });
      cachePost(queryClient, post.id, post);
      return post;
    },
    onPublished: () => router.dismissTo('/community'),
  });

  return (
    <Screen
      title="New post"
      actions={<ComposerMenu draft={draft} editor={editor} />}
      footer={
        <>
          {publisher.failureMessage && <Notice tone="error" message={publisher.failureMessage} />}
          <Button
            label="Post"
            loading={publisher.isPublishing}
            disabled={picker.isPicking || suspended}
            onPress={publisher.publishDraft}
          />
        </>
      }
    >
      {suspended && <SuspensionNotice />}
      {!isOnline && (
        <Notice
          tone="offline"
          message="You’re offline. Your draft is saved for when you’re back."
        />
      )}
      <ChipGroup
        label="Kind of post"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(value) => editor.updateDraft({ category: value })}
        scrollable
      />
      <TextField
        label="What would you like to share?"
        placeholder={PLACEHOLDERS[category]}
        hint="Every member can read this."
        multiline
        readOnly={publisher.isPublishing}
        value={draft.text}
        onChangeText={(text) => editor.updateDraft({ text })}
        maxCodePoints={POST_LIMITS.maxLength}
        error={publisher.textError}
      />
      <PostPhotos photos={draft.photos} editor={editor} picker={picker} />
      {roomPhotoIds.length > 0 && !suspended && (
        <RoomPhotoConsent editor={editor} roomPhotoIds={roomPhotoIds} />
      )}
      {publisher.guidelinesSheet}
    </Screen>
  );
}
