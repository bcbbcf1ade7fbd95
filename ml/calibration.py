"""Fits the softmax temperature on photos that training did not see."""

import keras
import numpy as np
from numpy.typing import NDArray

from dataset import Photo
from export import INPUT_SIZE
from network import scale_pixels
from views import ViewSampler

VIEW_COUNT = 800


def compute_cross_entropy(logits: NDArray[np.float32], label_indices: list[int]) -> float:
    true_logits = logits[np.arange(len(label_indices)), label_indices]
    return float(np.mean(np.logaddexp.reduce(logits, axis=1) - true_logits))


def fit_temperature(network: keras.Model, photos: list[Photo]) -> float:
    """Returns the temperature that minimises the cross-entropy on augmented views of `photos`.

    The photos share their sources with the training photos, so their plain close-ups are easier than a
    user's photo and would give an overconfident temperature.
    """
    sampler = ViewSampler(photos, INPUT_SIZE)
    views = [sampler.sample_view() for _ in range(VIEW_COUNT)]
    logits, _, _ = network.predict(scale_pixels([view.image for view in views]), verbose=0)
    label_indices = [view.label_index for view in views]
    temperatures = [percent / 100 for percent in range(50, 201, 2)]
    return min(temperatures, key=lambda value: compute_cross_entropy(logits / value, label_indices))
