from uuid import UUID

from celery import shared_task

from wordglass.words.services.image_jobs import delete_unreferenced_images, run_image_job


@shared_task
def generate_word_image(image_id: str) -> None:
    run_image_job(image_id=UUID(image_id))


@shared_task
def purge_unreferenced_images() -> None:
    delete_unreferenced_images()
