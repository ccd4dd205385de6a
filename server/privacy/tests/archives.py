import io
import json
import zipfile

from asgiref.sync import async_to_sync


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def download_archive(client):
    return zipfile.ZipFile(io.BytesIO(read_body(client.get("/account/export"))))


def read_json(archive, name):
    return json.loads(archive.read(f"data/{name}.json"))
