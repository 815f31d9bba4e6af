from uuid import uuid4

IMAGE_ID = str(uuid4())


def get_status(client):
    return client.get(f"/images/{IMAGE_ID}").json()["status"]
