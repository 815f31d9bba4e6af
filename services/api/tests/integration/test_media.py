import base64
import io
import random

from PIL import ExifTags, Image

from tests.integration.client import get_status_and_code


def build_camera_photo():
    """Return a JPEG close to the body limit, stored sideways, with a location."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52, 31, 12)}
    noise = Image.frombytes("RGB", (1600, 1200), random.Random(1).randbytes(1600 * 1200 * 3))
    output = io.BytesIO()
    noise.save(output, "JPEG", exif=exif, quality=92)
    return output.getvalue()


def read_sent_photo(provider):
    url = provider.requests[0]["messages"][1]["content"][1]["image_url"]["url"]
    return Image.open(io.BytesIO(base64.b64decode(url.partition(",")[2])))


def list_image_files(deployment, image_id):
    return list(deployment.media_root.rglob(f"{image_id}*"))


def test_analysis_succeeds_on_a_server_that_cannot_write_files(app):
    photo = build_camera_photo()

    assert len(photo) > 1_800_000
    assert app.analyse_photo(photo).status_code == 201


def test_provider_gets_an_upright_photo_without_exif(app, working_provider):
    app.analyse_photo(build_camera_photo())

    photo = read_sent_photo(working_provider)
    assert (photo.size, dict(photo.getexif())) == ((960, 1280), {})


def test_worker_generates_an_image_that_every_server_can_serve(app, second_app):
    image_id = app.request_image().json()["id"]

    assert app.wait_for_image(image_id) == "ready"
    content = second_app.get(f"/images/{image_id}/content").content
    assert Image.open(io.BytesIO(content)).size == (512, 512)


def test_refused_image_is_free(app, working_provider):
    working_provider.enqueue_error(400, "moderation_blocked")

    assert app.wait_for_image(app.request_image().json()["id"]) == "refused"
    assert app.get_usage("images") == 0


def test_account_deletion_removes_the_generated_file(deployment, app):
    image_id = app.request_image().json()["id"]
    app.wait_for_image(image_id)
    assert len(list_image_files(deployment, image_id)) == 1

    app.delete("/account")

    assert list_image_files(deployment, image_id) == []


def test_account_deletion_ends_a_running_lookup(second_app, start_lookup):
    lookup = start_lookup()

    assert second_app.delete("/account").status_code == 204
    assert get_status_and_code(lookup.finish()) == (401, "not_authenticated")
