"""The network: convolutions only, so that it reads any window of a line alike."""

import json
from dataclasses import dataclass
from pathlib import Path

import keras
from keras import layers

WEIGHTS = "ink.weights.h5"

CHANNELS = 144
BLOCKS = 6


@dataclass(frozen=True)
class Shape:
    """`SHAPE` from strips.ts."""

    rows: int
    planes: int
    columns_per_step: int
    window_steps: int
    classes: int
    strip_steps: int
    label_length: int
    levels_per_unit: float

    def picture(self, steps: int) -> tuple[int, int, int]:
        return steps * self.columns_per_step, self.rows, self.planes


def read_shape(work: Path) -> Shape:
    return Shape(**json.loads((work / "shape.json").read_text()))


def convolve(
    x: keras.KerasTensor,
    channels: int,
    kernel: tuple[int, int],
    strides: tuple[int, int],
) -> keras.KerasTensor:
    x = layers.Conv2D(channels, kernel, strides, padding="same", use_bias=False)(x)
    return layers.ReLU()(layers.BatchNormalization()(x))


def residual_block(x: keras.KerasTensor) -> keras.KerasTensor:
    """Looks two steps further each way along the line."""
    y = layers.DepthwiseConv2D((5, 1), padding="same", use_bias=False)(x)
    y = layers.BatchNormalization()(y)
    y = layers.Dense(2 * CHANNELS, activation="relu")(y)
    y = layers.Dense(CHANNELS, kernel_initializer="zeros")(y)
    return x + y


def build_network(shape: Shape, steps: int) -> keras.Model:
    """From a picture to each step's logits."""
    picture = keras.Input(shape.picture(steps))
    # A scribbled dot piles up ink without saying more.
    x = layers.ReLU(max_value=6)(picture)
    x = convolve(x, 32, (5, 4), (shape.columns_per_step, 2))
    x = convolve(x, 48, (3, 3), (1, 2))
    x = convolve(x, 80, (3, 3), (1, 2))
    x = layers.Reshape((steps, 1, -1))(x)
    x = layers.BatchNormalization()(layers.Dense(CHANNELS, use_bias=False)(x))
    for _ in range(BLOCKS):
        x = residual_block(x)
    x = layers.Conv2D(shape.classes, 1)(layers.BatchNormalization()(x))
    return keras.Model(picture, layers.Reshape((steps, -1), dtype="float32")(x))
