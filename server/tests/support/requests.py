from concurrent.futures import ThreadPoolExecutor

JSON_HEADERS = {"Content-Type": "application/json"}


def get_error(response):
    return response.status_code, response.json().get("code")


def send_concurrently(send_request, request_count):
    """Call `send_request` from `request_count` threads and return the responses."""
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _index: send_request(), range(request_count)))
