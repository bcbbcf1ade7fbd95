"""The classifier: a backbone, a locator that finds the insect, and label and taxon heads."""

import keras
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray
from PIL import Image

from backbone import BATCH_NORM_MOMENTUM
from dataset import LABELS

# The locator predicts one insect per square cell of this many pixels.
CELL_SIZE = 16
# The locator's offsets and sizes are multiples of this many pixels.
BOX_UNIT = 64
LOCATOR_CHANNEL_COUNT = 64
MIN_POOLING_WEIGHT = 0.02


def scale_pixels(pixels: Image.Image | list[Image.Image]) -> NDArray[np.float32]:
    """Maps RGB values from [0, 255] to the network's input range, [-1, 1]."""
    return (np.asarray(pixels, np.float32) / 127.5 - 1).astype(np.float32)


def apply_norm_and_relu(features: keras.KerasTensor) -> keras.KerasTensor:
    normalized = keras.layers.BatchNormalization(momentum=BATCH_NORM_MOMENTUM)(features)
    return keras.layers.ReLU(6.0)(normalized)


def build_locator(backbone: keras.Model) -> keras.Model:
    """Returns a model from the backbone's outputs to four values per cell.

    They are the presence logit, the x and y offsets from the cell's centre to the insect's centre,
    and the logarithm of the insect's size. All start at zero.
    """
    fine, coarse = (keras.Input(output.shape[1:]) for output in backbone.outputs)
    detail = keras.layers.Conv2D(LOCATOR_CHANNEL_COUNT, 1, use_bias=False)(fine)
    context = keras.layers.Conv2D(LOCATOR_CHANNEL_COUNT, 1, use_bias=False)(coarse)
    features = apply_norm_and_relu(detail + keras.layers.UpSampling2D()(context))
    features = keras.layers.SeparableConv2D(LOCATOR_CHANNEL_COUNT, 3, padding="same", use_bias=False)(
        features
    )
    cells = keras.layers.Conv2D(4, 1, kernel_initializer="zeros")(apply_norm_and_relu(features))
    return keras.Model([fine, coarse], cells, name="locator")


def decode_cells(cells: tf.Tensor) -> tf.Tensor:
    """Returns presence, centre x, centre y and size per cell; the last three in input pixels."""
    centers = (np.arange(cells.shape[1], dtype=np.float32) + 0.5) * CELL_SIZE
    cell_centers = np.stack(np.meshgrid(centers, centers), axis=-1)
    presence = tf.sigmoid(cells[..., :1])
    center = cell_centers + cells[..., 1:3] * BOX_UNIT
    size = tf.exp(cells[..., 3:]) * BOX_UNIT
    return tf.concat([presence, center, size], axis=-1)


def build_network(backbone: keras.Model, taxon_count: int) -> keras.Model:
    """Returns a model from images to label logits, taxon logits and the locator's cells.

    Pooling weights each position by the insect's presence, so the background contributes little.
    The taxon head is an auxiliary training target and is not exported.
    """
    images = keras.Input((None, None, 3))
    fine, coarse = backbone(images)
    cells = build_locator(backbone)([fine, coarse])

    presence = keras.ops.sigmoid(cells[..., :1])
    weights = keras.layers.AveragePooling2D(2)(presence) + MIN_POOLING_WEIGHT
    average = keras.layers.GlobalAveragePooling2D()
    embedding = average(coarse * weights) / average(weights)
    embedding = keras.layers.BatchNormalization(momentum=BATCH_NORM_MOMENTUM, name="norm")(embedding)
    embedding = keras.layers.Dropout(0.2)(embedding)

    labels = keras.layers.Dense(len(LABELS), kernel_initializer="zeros", name="labels")(embedding)
    taxa = keras.layers.Dense(taxon_count, kernel_initializer="zeros", name="taxa")(embedding)
    return keras.Model(images, [labels, taxa, cells])
