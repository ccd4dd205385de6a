/** Photo files in the app's private storage. Persist the `photoId`, because a URI can change between launches. */
export interface PhotoFiles {
  /** Copies `sourceUri` into permanent storage. */
  savePhoto(photoId: string, sourceUri: string): Promise<void>;
  /** Saves the response of an authorised GET of `url` in permanent storage. Resolves to its URI. */
  downloadPhoto(photoId: string, url: string, headers: Record<string, string>): Promise<string>;
  /** Resolves to null when this phone has no file for `photoId`. */
  getPhotoUri(photoId: string): Promise<string | null>;
  listPhotoIds(): Promise<string[]>;
  /** Does nothing when this phone has no file for `photoId`. */
  deletePhoto(photoId: string): Promise<void>;
  /** Deletes every temporary image and cached download. */
  clearCaches(): Promise<void>;
  /** Deletes a file that the camera, the picker or the image processor created. */
  deleteTemporaryFile(uri: string): Promise<void>;
  getByteCount(uri: string): Promise<number>;
  /** Builds a multipart body whose `file` part is the JPEG at `uri`. */
  createUploadForm(uri: string): Promise<FormData>;
}
