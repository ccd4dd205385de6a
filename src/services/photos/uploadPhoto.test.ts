import { AxiosError } from 'axios';

import { createPhotoStandIns } from '../../../dev/standIns/photoServices';
import { importPhoto, MAX_PHOTO_BYTE_COUNT } from './preparePhoto';
import { uploadPhoto } from './uploadPhoto';

const PAYLOAD_TOO_LARGE = new AxiosError('HTTP 413', undefined, undefined, null, { status: 413 });

let services;
let encodeJpeg;
let sourceUri;

beforeEach(async () => {
  services = createPhotoStandIns();
  encodeJpeg = jest.spyOn(services.imageProcessor, 'encodeJpeg');
  [sourceUri] = await services.photoPicker.pickPhotos(1);
});

function listRequestedEdges() {
  return encodeJpeg.mock.calls.map(([, options]) => options.maxEdge);
}

describe('importPhoto', () => {
  it('deletes the source file', async () => {
    const image = await importPhoto(services, sourceUri);

    expect(services.photoFiles.listUris()).toEqual([image.uri]);
  });

  it('reduces maxEdge while the file exceeds MAX_PHOTO_BYTE_COUNT', async () => {
    jest.spyOn(services.photoFiles, 'getByteCount').mockResolvedValueOnce(MAX_PHOTO_BYTE_COUNT + 1);

    await importPhoto(services, sourceUri);

    expect(listRequestedEdges()).toEqual([2048, 768]);
  });
});

describe('uploadPhoto', () => {
  it('uploads a smaller copy after a 413', async () => {
    const post = jest
      .fn()
      .mockRejectedValueOnce(PAYLOAD_TOO_LARGE)
      .mockResolvedValue({ data: { mediaId: 'media-1' } });

    const media = await uploadPhoto(
      { post },
      services,
      { uri: sourceUri, width: 1536, height: 2048 },
      {},
    );

    expect(media.mediaId).toBe('media-1');
    expect(listRequestedEdges()).toEqual([1536]);
  });

  it('rejects after a 413 for an image that is already small', async () => {
    const post = jest.fn().mockRejectedValue(PAYLOAD_TOO_LARGE);

    const upload = uploadPhoto({ post }, services, { uri: sourceUri, width: 400, height: 300 }, {});

    await expect(upload).rejects.toBe(PAYLOAD_TOO_LARGE);
  });
});
