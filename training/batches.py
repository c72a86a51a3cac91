"""Batches of strips, drawn by the app's own feature code in Node processes."""

import atexit
import math
import subprocess
from collections.abc import Iterator
from queue import Queue
from threading import Thread

import numpy as np
from numpy.typing import NDArray

from network import Shape

type Batch = tuple[NDArray[np.uint8], NDArray[np.int32]]


def read_batches(shape: Shape, size: int, feeds: list[list[str]]) -> Iterator[Batch]:
    """Starts each command of `feeds` at once, and gives batches as they come."""
    picture = shape.picture(shape.strip_steps)
    picture_bytes = math.prod(picture)
    batch_bytes = size * (picture_bytes + shape.label_length)
    ready: Queue[Batch | None] = Queue(maxsize=len(feeds))

    def read(command: list[str]) -> None:
        feed = subprocess.Popen(command, stdout=subprocess.PIPE, pipesize=1 << 20)
        atexit.register(feed.kill)
        assert feed.stdout
        while len(data := feed.stdout.read(batch_bytes)) == batch_bytes:
            strips = np.frombuffer(data, np.uint8).reshape(size, -1)
            pictures = strips[:, :picture_bytes].copy().reshape(size, *picture)
            ready.put((pictures, strips[:, picture_bytes:].astype(np.int32)))
        ready.put(None)

    def drain() -> Iterator[Batch]:
        while batch := ready.get():
            yield batch
        raise RuntimeError("A feed stopped: its error is above.")

    for command in feeds:
        Thread(target=read, args=(command,), daemon=True).start()
    return drain()
