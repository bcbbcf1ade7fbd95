"""Derives a mask of the insect in each photo from a network trained on labels alone."""

from itertools import batched

import keras
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray
from PIL import Image, ImageFilter

from dataset import LABELS, NONE_INDEX, Photo
from network import scale_pixels

MASK_SIZE = 128
COLOUR_BIN_WIDTH = 20
COLOUR_BIN_COUNT = 13
MAX_LOG_RATIO = 3


def compute_activations(network: keras.Model, photos: list[Photo]) -> NDArray[np.float32]:
    """Returns each photo's LayerCAM map for its label at MASK_SIZE, with a maximum of 1."""
    backbone, norm, head = (network.get_layer(name) for name in ("backbone", "norm", "labels"))

    @tf.function(reduce_retracing=True)
    def compute_layer_cam(images: tf.Tensor, label_indices: tf.Tensor) -> tf.Tensor:
        with tf.GradientTape() as tape:
            fine, coarse = backbone(images)
            logits = head(norm(tf.reshape(coarse, (-1, coarse.shape[-1]))))
            logits = tf.reshape(logits, (tf.shape(images)[0], -1, len(LABELS)))
            logits -= tf.reduce_mean(logits, axis=-1, keepdims=True)
            evidence = tf.nn.relu(tf.gather(logits, label_indices, axis=2, batch_dims=1))
        cam = tf.reduce_sum(tf.nn.relu(tape.gradient(evidence, fine)) * fine, -1, keepdims=True)
        return tf.image.resize(cam, (MASK_SIZE, MASK_SIZE), "bicubic")[..., 0]

    activations = []
    for batch in batched(photos, 32):
        label_indices = np.array([photo.label_index for photo in batch])
        small = scale_pixels([photo.image.resize((160, 160)) for photo in batch])
        large = scale_pixels([photo.image.resize((224, 224)) for photo in batch])
        # Rotating one of the two inputs by 180 degrees cancels the shift of "same" padding.
        total = compute_layer_cam(small, label_indices).numpy()
        total += compute_layer_cam(large[:, ::-1, ::-1], label_indices).numpy()[:, ::-1, ::-1]
        activations.append(total / (total.max(axis=(1, 2), keepdims=True) + 1e-6))
    return np.concatenate(activations).clip(0, 1).astype(np.float32)


def blur_log_ratios(log_ratios: NDArray[np.float64]) -> NDArray[np.float64]:
    # Pillow blurs only 8-bit images.
    scale = 127 / MAX_LOG_RATIO
    image = Image.fromarray((log_ratios * scale + 128).astype(np.uint8))
    return (np.asarray(image.filter(ImageFilter.GaussianBlur(1.5)), np.float64) - 128) / scale


def refine_mask(image: Image.Image, activation: NDArray[np.float32]) -> NDArray[np.uint8]:
    """Fits `activation` to the insect's outline, using insect and background colour histograms."""
    channels = np.asarray(image.resize((MASK_SIZE, MASK_SIZE))) // COLOUR_BIN_WIDTH
    bins = np.ravel_multi_index(tuple(channels.transpose(2, 0, 1)), (COLOUR_BIN_COUNT,) * 3)

    def compute_log_density(weights: NDArray[np.floating]) -> NDArray[np.float64]:
        histogram = np.bincount(bins.ravel(), weights.ravel()) + 0.5
        return np.asarray(np.log(histogram / histogram.sum())[bins], np.float64)

    prior_logits = np.minimum((activation - 0.42) * 10, 2.5)
    opacity = np.clip((activation - 0.2) / 0.4, 0, 1)
    for _ in range(3):
        nearby_background = (1 - opacity) * (activation + 0.1)
        log_ratios = compute_log_density(opacity) - compute_log_density(nearby_background)
        colour_logits = 1.5 * blur_log_ratios(log_ratios.clip(-MAX_LOG_RATIO, MAX_LOG_RATIO))
        opacity = 1 / (1 + np.exp(-prior_logits - colour_logits))
    return np.asarray(opacity * 255, np.uint8)


def compute_masks(network: keras.Model, photos: list[Photo]) -> NDArray[np.uint8]:
    """Returns one MASK_SIZE mask per photo; it is empty for the label `none`."""
    masks = np.zeros((len(photos), MASK_SIZE, MASK_SIZE), np.uint8)
    indices = [index for index, photo in enumerate(photos) if photo.label_index != NONE_INDEX]
    activations = compute_activations(network, [photos[index] for index in indices])
    for index, activation in zip(indices, activations, strict=True):
        masks[index] = refine_mask(photos[index].image, activation)
    return masks


def assign_masks(photos: list[Photo], masks: NDArray[np.uint8]) -> None:
    for photo, mask in zip(photos, masks, strict=True):
        photo.mask = Image.fromarray(mask).resize(photo.image.size, Image.Resampling.BILINEAR)
