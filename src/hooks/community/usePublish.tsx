import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/common/ToastProvider';
import { GuidelinesSheet } from '@/components/community/GuidelinesSheet';
import { useMember } from '@/hooks/useMember';
import { usePreferences } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { getMediaIds, getTargetType, type Content } from '@/logic/community/content';
import {
  getPhotoError,
  getTextError,
  getUploadedMediaIds,
  type ContentDraft,
  type DraftLimits,
} from '@/logic/community/draft';
import type { Schemas } from '@/logic/records';
import { normalizeText } from '@/logic/text';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import type { DraftEditor } from '@/services/community/drafts';
import { acceptGuidelines, hasAcceptedGuidelines } from '@/services/community/guidelines';
import { NOTICES_KEY } from '@/services/community/queryCache';
import { createId } from '@/services/ids';

const ERROR_MESSAGES = {
  not_found: 'This post is no longer available.',
  media_unavailable: 'Your photos needed uploading again. Please check them, then try once more.',
};

type Submission = Required<Omit<Schemas['PostRequest'], 'category'>>;

interface PublishOptions {
  draft: ContentDraft;
  editor: DraftEditor;
  limits: DraftLimits;
  sendContent: (submission: Submission) => Promise<Content>;
  /** Called only while the composer is still mounted. */
  onPublished: () => void;
}

interface PublishControls {
  publishDraft: () => void;
  isPublishing: boolean;
  textError: string | undefined;
  failureMessage: string | undefined;
  /** Opens before the member's first post or reply. */
  guidelinesSheet: ReactElement;
}

export function usePublish({
  draft,
  editor,
  limits,
  sendContent,
  onPublished,
}: PublishOptions): PublishControls {
  const { store, sync } = useMember();
  const { haptics } = useServices();
  const { blurFaces } = usePreferences();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const [isValidationVisible, setIsValidationVisible] = useState(false);
  const [isGuidelinesSheetVisible, setIsGuidelinesSheetVisible] = useState(false);
  const textError = getTextError(draft, limits);
  const photoError = getPhotoError(draft, blurFaces);

  /** Resolves to false if the server held an earlier version, whose response had been lost. */
  async function sendDraft(): Promise<boolean> {
    const id = editor.getDraft().contentId ?? createId();
    editor.updateDraft({ contentId: id });
    const text = normalizeText(draft.text);
    const mediaIds = getUploadedMediaIds(draft);
    const content = await sendContent({ id, text, mediaIds });

    const publishedMediaIds = getMediaIds(content);
    if (content.text !== text || publishedMediaIds.join() !== mediaIds.join()) {
      editor.updateDraft({ contentId: null });
      for (const { photoId, upload } of draft.photos) {
        if (upload && publishedMediaIds.includes(upload.mediaId)) await editor.removePhoto(photoId);
      }
      showToast('Your earlier version had already been shared. Your changes are still here.');
      return false;
    }

    await editor.clearDraft();
    haptics.playSuccess();
    if (content.isUnderReview) {
      void queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
      showToast('A moderator will read this before others see it.');
    } else {
      showToast(`Your ${getTargetType(content)} has been shared.`);
    }
    return true;
  }

  const mutation = useMutation({
    mutationFn: sendDraft,
    onError: (error) => {
      const errorCode = getErrorCode(error);
      if (errorCode === 'id_conflict') editor.updateDraft({ contentId: null });
      if (errorCode === 'media_unavailable') {
        for (const { photoId } of draft.photos) editor.replaceUpload(photoId, null);
      }
    },
    // The sync response carries `suspended` and the reply count for the Supporter badge.
    onSettled: () => void sync.syncRecords(),
  });

  function publishDraft(): void {
    const isValid = !textError && !photoError;
    setIsValidationVisible(!isValid);
    if (!textError) Keyboard.dismiss();
    if (!isValid) return;
    if (hasAcceptedGuidelines(store)) {
      mutation.mutate(undefined, { onSuccess: (isPublished) => isPublished && onPublished() });
    } else {
      setIsGuidelinesSheetVisible(true);
    }
  }

  function acceptGuidelinesAndPublish(): void {
    acceptGuidelines(store);
    setIsGuidelinesSheetVisible(false);
    publishDraft();
  }

  function getFailureMessage(): string | undefined {
    if (isValidationVisible && photoError) return photoError;
    if (!mutation.isError) return undefined;
    return getErrorMessage(mutation.error, ERROR_MESSAGES);
  }

  return {
    publishDraft,
    isPublishing: mutation.isPending,
    textError: isValidationVisible ? textError : undefined,
    failureMessage: getFailureMessage(),
    guidelinesSheet: (
      <GuidelinesSheet
        visible={isGuidelinesSheetVisible}
        onClose={() => setIsGuidelinesSheetVisible(false)}
        onAccept={acceptGuidelinesAndPublish}
      />
    ),
  };
}
