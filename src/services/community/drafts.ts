import { isAxiosError } from 'axios';

import {
  EMPTY_DRAFT,
  type ContentDraft,
  type DraftPhoto,
  type PhotoUpload,
} from '@/logic/community/draft';
import { convertRegionToPixels } from '@/logic/photos/geometry';
import type { ApiClient } from '@/services/api/client';
import type { LocalImage } from '@/services/device/imageProcessor';
import type { PhotoFiles } from '@/services/device/photoFiles';
import { deleteDraftPhoto, saveDraftPhoto } from '@/services/photos/draftPhotos';
import { getDraft, removeDraft, saveDraft } from '@/storage/drafts';
import type { RecordStore } from '@/storage/recordStore';

import { coverMediaRegions, deleteUnpublishedMedia } from './requests';

/** Edits one stored draft. Each method reads the store, so it is safe to call after an await. */
export class DraftEditor {
  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
    private readonly photoFiles: PhotoFiles,
    readonly draftKey: string,
  ) {}

  getDraft(): ContentDraft {
    return getDraft<ContentDraft>(this.store, this.draftKey) ?? EMPTY_DRAFT;
  }

  updateDraft(changes: Partial<ContentDraft>): void {
    saveDraft(this.store, this.draftKey, { ...this.getDraft(), ...changes }, EMPTY_DRAFT);
  }

  /** Removes the draft and its local files, and leaves its uploads on the server. */
  async clearDraft(): Promise<void> {
    const { photos } = this.getDraft();
    removeDraft(this.store, this.draftKey);
    await Promise.all(photos.map(({ photoId }) => this.deleteFile(photoId)));
  }

  async discardDraft(): Promise<void> {
    for (const { upload } of this.getDraft().photos) void this.deleteUpload(upload);
    await this.clearDraft();
  }

  findPhoto(photoId: string): DraftPhoto | undefined {
    return this.getDraft().photos.find((photo) => photo.photoId === photoId);
  }

  async addPhoto(photoId: string, image: LocalImage): Promise<void> {
    await saveDraftPhoto(this.photoFiles, this.store, photoId, image);
    const { width, height } = image;
    const photo = { photoId, width, height, upload: null, pendingCovers: [], appliedCovers: [] };
    this.updateDraft({ photos: [...this.getDraft().photos, photo] });
  }

  updatePhoto(photoId: string, changes: Partial<DraftPhoto>): void {
    const photos = this.getDraft().photos.map((photo) =>
      photo.photoId === photoId ? { ...photo, ...changes } : photo,
    );
    this.updateDraft({ photos });
  }

  /**
   * Records a new upload of the local file, which has none of the covers, so they all become
   * pending. A null `upload` makes the composer upload the file again.
   */
  replaceUpload(photoId: string, upload: PhotoUpload | null): void {
    const photo = this.findPhoto(photoId);
    if (!photo) {
      // The photo was removed during its upload.
      void this.deleteUpload(upload);
      return;
    }
    const pendingCovers = [...photo.appliedCovers, ...photo.pendingCovers];
    this.updatePhoto(photoId, { upload, pendingCovers, appliedCovers: [] });
    void this.deleteUpload(photo.upload);
  }

  /** Replaces the upload with a copy in which the pending covers are blurred. */
  async applyCovers(photoId: string): Promise<void> {
    const photo = this.findPhoto(photoId);
    if (!photo?.upload) throw new Error(`draft photo ${photoId} has no upload`);
    const { upload, pendingCovers, appliedCovers } = photo;
    const regions = pendingCovers.map((region) => convertRegionToPixels(region, upload));
    const coveredMedia = await coverMediaRegions(this.api, upload.mediaId, { regions });

    const coveredUpload = { ...upload, ...coveredMedia };
    const currentPhoto = this.findPhoto(photoId);
    if (currentPhoto?.upload !== upload) {
      // The photo was removed or uploaded again during the request.
      void this.deleteUpload(coveredUpload);
      return;
    }
    this.updatePhoto(photoId, {
      upload: coveredUpload,
      appliedCovers: [...appliedCovers, ...pendingCovers],
      pendingCovers: currentPhoto.pendingCovers.filter((region) => !pendingCovers.includes(region)),
    });
  }

  async removePhoto(photoId: string): Promise<void> {
    void this.deleteUpload(this.findPhoto(photoId)?.upload);
    const photos = this.getDraft().photos.filter((photo) => photo.photoId !== photoId);
    this.updateDraft({ photos });
    await this.deleteFile(photoId);
  }

  private deleteFile(photoId: string): Promise<void> {
    return deleteDraftPhoto(this.photoFiles, this.store, photoId);
  }

  private async deleteUpload(upload: PhotoUpload | null | undefined): Promise<void> {
    if (!upload) return;
    try {
      await deleteUnpublishedMedia(this.api, upload.mediaId);
    } catch (error) {
      // After a failed request the upload stays private, and the server deletes it when it expires.
      if (!isAxiosError(error)) throw error;
    }
  }
}
