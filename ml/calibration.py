"""Fits the softmax temperature on photos that training did not see."""

import keras
import numpy as np
from numpy.typing import NDArray

from dataset import Photo
from export import INPUT_SIZE
from network import scale_pixels
from views import crop_around_insect

# Equal to CROP_MARGIN in src/classifier/regions.ts.
CROP_MARGIN = 1.4


def compute_cross_entropy(logits: NDArray[np.float32], label_indices: list[int]) -> float:
    true_logits = logits[np.arange(len(label_indices)), label_indices]
    return float(np.mean(np.logaddexp.reduce(logits, axis=1) - true_logits))


def fit_temperature(network: keras.Model, photos: list[Photo]) -> float:
    """Returns the temperature that minimises the cross-entropy on close-ups of `photos`."""
    views = [crop_around_insect(photo, INPUT_SIZE, CROP_MARGIN, max_shift=0) for photo in photos]
    logits, _, _ = network.predict(scale_pixels([view.image for view in views]), verbose=0)
    label_indices = [photo.label_index for photo in photos]
    temperatures = [percent / 100 for percent in range(50, 201, 2)]
    return min(temperatures, key=lambda value: compute_cross_entropy(logits / value, label_indices))
