"""Converts trained weights to the app's model: export.py WORK MODEL"""

import sys
from pathlib import Path

import keras
import tensorflow as tf

from network import WEIGHTS, build_network, read_shape


def export(work: Path, target: Path) -> None:
    shape = read_shape(work)
    network = build_network(shape, shape.window_steps)
    network.load_weights(work / WEIGHTS)
    # Tablets cannot resize an input, so every size is fixed.
    window = keras.Input(shape.picture(shape.window_steps), batch_size=1)
    model = keras.Model(window, keras.layers.Softmax()(network(window)))

    converter = tf.lite.TFLiteConverter.from_keras_model(model)
    # Eight-bit weights run twice as fast.
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    target.write_bytes(converter.convert())


if __name__ == "__main__":
    export(Path(sys.argv[1]), Path(sys.argv[2]))
