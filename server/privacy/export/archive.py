"""A member's data as a ZIP stream of known length. No copy stays on the server."""

import tempfile
from collections.abc import AsyncIterator, Iterable, Iterator
from typing import IO

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from zipstream import ZipStream

from accounts.models import User
from privacy.export.documents import list_documents
from privacy.export.photos import list_exported_photos
from uploads.models import Media

CHUNK_BYTES = 512 * 1024


def build_archive(user: User) -> ZipStream:
    """Read every row now, and defer reading each photo until the stream reaches it."""
    archive = ZipStream(sized=True)
    photos = list_exported_photos(user)
    for archive_path, fragments in list_documents(user, photos).items():
        file = _spool_fragments(fragments)
        archive.add(_read_chunks(file), archive_path, size=file.tell())
    for photo in photos:
        archive.add(_read_photo(photo.media), photo.archive_path, size=photo.media.byte_count)
    return archive


async def stream_archive(archive: ZipStream) -> AsyncIterator[bytes]:
    """Iterate `archive` asynchronously. Under ASGI, Django buffers a synchronous iterator."""
    chunks: Iterator[bytes] = iter(archive)
    read_chunk = sync_to_async(lambda: next(chunks, None))
    while (chunk := await read_chunk()) is not None:
        yield chunk


def _spool_fragments(fragments: Iterable[str]) -> IO[bytes]:
    file = tempfile.TemporaryFile()  # noqa: SIM115 (`_read_chunks` closes it after streaming)
    file.writelines(fragment.encode() for fragment in fragments)
    return file


def _read_photo(media: Media) -> Iterator[bytes]:
    yield from _read_chunks(default_storage.open(str(media.file)))


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
