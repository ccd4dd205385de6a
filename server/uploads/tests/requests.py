from tests.factories import create_image_file


def upload_file(client, file=None, **fields):
    form = {"file": file or create_image_file(), **fields}
    return client.post("/media", form, format="multipart")
