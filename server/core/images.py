from PIL import Image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A direct conversion clips 16-bit samples to white.
        image = image.point(lambda sample: sample / 256)
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")
