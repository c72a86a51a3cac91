"""Trains the network for a set time, going on from the work folder's weights if it has any."""

import argparse
import sys
import time
from pathlib import Path

import keras

from batches import read_batches
from network import WEIGHTS, Shape, build_network, read_shape
from sharing import SharedWeights

WARM_UP_RATE = 1e-3
STEPS_PER_ROUND = 40


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="holds shape.json and the weights")
    parser.add_argument("feed", nargs="+", help="a command that writes strips, given a seed")
    parser.add_argument("--minutes", type=float, default=80)
    parser.add_argument("--workers", type=int, default=1, help="how many share the folder")
    parser.add_argument("--feeds", type=int, default=1, help="each needs 2 GB of memory")
    parser.add_argument("--batch", type=int, default=24)
    parser.add_argument("--rate", type=float, default=5e-3, help="the peak learning rate")
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def build_trainer(network: keras.Model, shape: Shape) -> keras.Model:
    strip = keras.Input(shape.picture(shape.strip_steps), dtype="uint8")
    picture = keras.layers.Rescaling(1 / shape.levels_per_unit)(strip)
    trainer = keras.Model(strip, network(picture))
    optimizer = keras.optimizers.Muon(WARM_UP_RATE, weight_decay=0.05, global_clipnorm=50)
    optimizer.exclude_from_weight_decay(var_names=["bias", "gamma", "beta"])
    trainer.compile(optimizer, keras.losses.CTC())
    return trainer


def main() -> None:
    options = parse_options()
    shape = read_shape(options.work)
    feeds = [[*options.feed, f"{options.seed}.{i}"] for i in range(options.feeds)]
    batches = read_batches(shape, options.batch, feeds)

    keras.utils.set_random_seed(options.seed)
    network = build_network(shape, shape.strip_steps)
    shared = SharedWeights(network, options.work / WEIGHTS, options.workers)
    trainer = build_trainer(network, shape)

    # The first step compiles, so the clock starts after it.
    trainer.train_on_batch(*next(batches))
    start = time.monotonic()

    def end_round(index: int, logs: dict[str, float]) -> None:
        done = (time.monotonic() - start) / (60 * options.minutes)
        trainer.optimizer.learning_rate = options.rate * (1 - done)
        trainer.stop_training = done >= 1
        shared.merge()
        print(f"{done:4.0%}  step {(index + 1) * STEPS_PER_ROUND}  loss {logs['loss']:.2f}")

    trainer.fit(
        batches,
        epochs=sys.maxsize,
        steps_per_epoch=STEPS_PER_ROUND,
        callbacks=[keras.callbacks.LambdaCallback(on_epoch_end=end_round)],
        shuffle=False,
        verbose=0,
    )


if __name__ == "__main__":
    main()
