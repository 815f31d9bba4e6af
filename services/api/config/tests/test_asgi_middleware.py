import asyncio

from config.asgi_middleware import BufferedRequestMiddleware

DISCONNECT = {"type": "http.disconnect"}


def build_chunk(body, more_body=False):
    return {"type": "http.request", "body": body, "more_body": more_body}


async def send_back_messages(scope, receive, send):
    """An application that sends back the messages that are ready for it."""
    while True:
        try:
            await send(await asyncio.wait_for(receive(), timeout=0.01))
        except TimeoutError:
            return


def send_request(messages, headers=()):
    sent_messages = []

    async def receive():
        return messages.pop(0)

    async def send(message):
        sent_messages.append(message)

    middleware = BufferedRequestMiddleware(send_back_messages, max_body_size=4)
    asyncio.run(middleware({"headers": headers}, receive, send))
    return sent_messages


def test_body_at_the_limit_is_delivered_whole():
    messages = send_request([build_chunk(b"ab", more_body=True), build_chunk(b"cd")])

    assert messages == [{"type": "http.request", "body": b"abcd"}]


def test_declared_length_over_the_limit_is_refused_without_reading():
    assert send_request([], headers=[(b"content-length", b"5")])[0]["status"] == 413


def test_streamed_body_over_the_limit_is_refused():
    chunks = [build_chunk(b"abc", more_body=True), build_chunk(b"de", more_body=True)]

    assert send_request(chunks)[0]["status"] == 413


def test_disconnect_after_the_body_is_withheld():
    assert DISCONNECT not in send_request([build_chunk(b"ab"), DISCONNECT])


def test_incomplete_body_is_not_delivered():
    assert send_request([build_chunk(b"ab", more_body=True), DISCONNECT]) == []
