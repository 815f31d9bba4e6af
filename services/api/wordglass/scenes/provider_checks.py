from io import BytesIO

from PIL import Image, ImageDraw

from wordglass.scenes.analysis import Analysis, analyse_photo
from wordglass.scenes.photos import Photo


def analyse_sample_photo() -> Analysis:
    image = Image.new("RGB", (640, 480), "skyblue")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((0, 380, 640, 480), "forestgreen")
    drawing.ellipse((500, 40, 590, 130), "gold")
    drawing.rectangle((160, 220, 400, 400), "wheat")
    drawing.polygon([(130, 220), (280, 100), (430, 220)], "firebrick")
    drawing.rectangle((200, 300, 255, 400), "saddlebrown")
    output = BytesIO()
    image.save(output, "JPEG")
    photo = Photo(jpeg=output.getvalue(), width=image.width, height=image.height)
    return analyse_photo(photo=photo, lang="fr", explain_lang="en", level="A2")


PROVIDER_CHECKS = {"analyse_scene": analyse_sample_photo}
