"""Lets several processes train one network: on a CPU, threads gain little on a model this small."""

import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import keras


class SharedWeights:
    """A weights file into which each worker merges its part of what it has learnt."""

    def __init__(self, network: keras.Model, file: Path, workers: int) -> None:
        self._network = network
        self._file = file
        self._workers = workers
        with self._editing():
            self._base = network.get_weights()

    def merge(self) -> None:
        own = self._network.get_weights()
        with self._editing():
            triples = zip(self._network.get_weights(), own, self._base, strict=True)
            self._base = [shared + (new - old) / self._workers for shared, new, old in triples]
            self._network.set_weights(self._base)

    @contextmanager
    def _editing(self) -> Iterator[None]:
        with self._file.with_suffix(".lock").open("w") as lock:
            fcntl.flock(lock, fcntl.LOCK_EX)
            if self._file.exists():
                self._network.load_weights(self._file)
            yield
            # An interrupted save must not spoil hours of training.
            draft = self._file.with_stem("draft.weights")
            self._network.save_weights(draft)
            draft.replace(self._file)
