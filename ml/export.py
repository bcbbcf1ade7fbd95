"""Writes the trained network as the .tflite and .json files that the app bundles."""

import json
from pathlib import Path

import keras
import tensorflow as tf

from dataset import LABELS
from network import decode_cells

INPUT_SIZE = 224


def convert_network(network: keras.Model, temperature: float) -> bytes:
    def predict(pixels: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        label_logits, _, cells = network(tf.cast(pixels, tf.float32) / 127.5 - 1, training=False)
        return tf.nn.softmax(label_logits / temperature), decode_cells(cells)

    signature = tf.TensorSpec((1, INPUT_SIZE, INPUT_SIZE, 3), tf.uint8)
    function = tf.function(predict).get_concrete_function(signature)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([function])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def export_model(
    network: keras.Model, temperature: float, model_version: str, output_directory: Path
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    (output_directory / "insect-order.tflite").write_bytes(convert_network(network, temperature))
    metadata = {"modelVersion": model_version, "labels": LABELS}
    (output_directory / "insect-order.json").write_text(json.dumps(metadata, indent=2) + "\n")
