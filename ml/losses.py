"""Turns views into training targets and compares the network's outputs with them."""

from typing import NamedTuple

import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from dataset import LABELS
from network import BOX_UNIT, CELL_SIZE, scale_pixels
from views import View, find_insect

LABEL_SMOOTHING = 0.05
TAXON_LOSS_WEIGHT = 0.3
PRESENCE_LOSS_WEIGHT = 2.0
BOX_LOSS_WEIGHT = 0.5
# The label of a smaller insect counts in proportion to its size in pixels.
MIN_IDENTIFIABLE_SIZE = 56


class Example(NamedTuple):
    image: NDArray[np.float32]
    label_index: np.int32
    taxon_index: np.int32
    label_weight: np.float32
    # Presence from 0 to 1, followed by the three box values that `build_locator` describes.
    cells: NDArray[np.float32]


def encode_view(view: View) -> Example:
    cell_count = view.image.width // CELL_SIZE
    cells = np.zeros((cell_count, cell_count, 4), np.float32)
    label_weight = 1.0
    insect = find_insect(view.mask)
    if insect is not None:
        coverage = np.asarray(view.mask.reduce(CELL_SIZE), np.float32)
        cell_centers = (np.arange(cell_count) + 0.5) * CELL_SIZE
        cells[..., 0] = np.clip(1.6 * coverage / max(float(coverage.max()), 1) - 0.2, 0, 1)
        cells[..., 1] = (insect.center_x - cell_centers[np.newaxis, :]) / BOX_UNIT
        cells[..., 2] = (insect.center_y - cell_centers[:, np.newaxis]) / BOX_UNIT
        cells[..., 3] = np.log(max(insect.size, CELL_SIZE) / BOX_UNIT)
        label_weight = min(insect.size / MIN_IDENTIFIABLE_SIZE, 1)
    return Example(
        scale_pixels(view.image),
        np.int32(view.label_index),
        np.int32(view.taxon_index),
        np.float32(label_weight),
        cells,
    )


def compute_label_loss(batch: Example, label_logits: tf.Tensor, taxon_logits: tf.Tensor) -> tf.Tensor:
    labels = tf.one_hot(batch.label_index, len(LABELS))
    labels = labels * (1 - LABEL_SMOOTHING) + LABEL_SMOOTHING / len(LABELS)
    label_losses = -tf.reduce_sum(labels * tf.nn.log_softmax(label_logits), axis=1)
    # NO_TAXON_INDEX gives a row of zeros, hence no loss.
    taxa = tf.one_hot(batch.taxon_index, taxon_logits.shape[1])
    taxon_losses = -tf.reduce_sum(taxa * tf.nn.log_softmax(taxon_logits), axis=1)
    return tf.reduce_mean(batch.label_weight * (label_losses + TAXON_LOSS_WEIGHT * taxon_losses))


def compute_locator_loss(batch: Example, cells: tf.Tensor) -> tf.Tensor:
    presence = batch.cells[..., 0]
    # These weights sum to 1 per insect, so a small insect counts as much as a large one.
    insect_weights = presence / (tf.reduce_sum(presence, axis=(1, 2), keepdims=True) + 1e-6)
    presence_losses = tf.nn.sigmoid_cross_entropy_with_logits(presence, cells[..., 0])
    errors = tf.abs(cells[..., 1:] - batch.cells[..., 1:])
    box_losses = (errors[..., 0] + errors[..., 1]) / tf.exp(batch.cells[..., 3]) + errors[..., 2]
    insect_losses = insect_weights * (BOX_LOSS_WEIGHT * box_losses + 0.1 * presence_losses)
    insect_loss = tf.reduce_mean(tf.reduce_sum(insect_losses, axis=(1, 2)))
    return PRESENCE_LOSS_WEIGHT * tf.reduce_mean(presence_losses) + insect_loss
