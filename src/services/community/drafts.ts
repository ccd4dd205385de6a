import {
  type ContentDraft,
  type DraftPhoto,
  EMPTY_DRAFT,
  type PhotoUpload,
} from '@/logic/community/draft';
import type { LocalImage } from '@/services/device/imageProcessor';
import type { PhotoFiles } from '@/services/device/photoFiles';
import { deleteDraftPhoto, saveDraftPhoto } from '@/services/photos/draftPhotos';
import { defineDraft, removeDraft, saveDraft } from '@/storage/drafts';
import type { RecordStore } from '@/storage/recordStore';

/** Edits one stored draft. Each method reads the store, so it is safe to call after an await. */
export class DraftEditor {
  constructor(
    private readonly store: RecordStore,
    private readonly photoFiles: PhotoFiles,
    readonly draftKey: string,
  ) {}

  getDraft(): ContentDraft {
    return this.store.getLocalValue(defineDraft<ContentDraft>(this.draftKey)) ?? EMPTY_DRAFT;
  }

  updateDraft(changes: Partial<ContentDraft>): void {
    saveDraft(this.store, this.draftKey, { ...this.getDraft(), ...changes }, EMPTY_DRAFT);
  }

  async discardDraft(): Promise<void> {
    const { photos } = this.getDraft();
    removeDraft(this.store, this.draftKey);
    await Promise.all(photos.map(({ photoId }) => this.deleteFile(photoId)));
  }

  async addPhoto(photoId: string, image: LocalImage): Promise<void> {
    await saveDraftPhoto(this.photoFiles, this.store, photoId, image);
    const { width, height } = image;
    const photo: DraftPhoto = { photoId, width, height, upload: null, pendingCovers: [] };
    this.updateDraft({ photos: [...this.getDraft().photos, photo] });
  }

  updatePhoto(photoId: string, changes: Partial<DraftPhoto>): void {
    const photos = this.getDraft().photos.map((photo) =>
      photo.photoId === photoId ? { ...photo, ...changes } : photo,
    );
    this.updateDraft({ photos });
  }

  /** Records the server's copy of a photo and deletes the unblurred local file. */
  async setPhotoUpload(photoId: string, upload: PhotoUpload): Promise<void> {
    this.updatePhoto(photoId, { upload });
    await this.deleteFile(photoId);
  }

  async removePhoto(photoId: string): Promise<void> {
    const photos = this.getDraft().photos.filter((photo) => photo.photoId !== photoId);
    this.updateDraft({ photos });
    await this.deleteFile(photoId);
  }

  private deleteFile(photoId: string): Promise<void> {
    return deleteDraftPhoto(this.photoFiles, this.store, photoId);
  }
}
