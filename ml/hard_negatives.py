"""Finds the parts of insect-free photos that the locator takes for insects."""

from itertools import batched

import keras
import numpy as np
import tensorflow as tf

from dataset import Photo, Square
from network import decode_cells, scale_pixels

# Between the scales of the app's two scans.
SCAN_SIZE = 320
MAX_SQUARE_COUNT = 3


def is_separate(first: Square, second: Square) -> bool:
    distance = np.hypot(first.center_x - second.center_x, first.center_y - second.center_y)
    return bool(distance >= max(first.size, second.size) / 2)


def assign_hard_negatives(network: keras.Model, flowers: list[Photo]) -> None:
    """Sets `hard_negatives` of each photo to its strongest separate detections."""
    detect = tf.function(lambda images: decode_cells(network(images)[2]))
    for batch in batched(flowers, 16):
        images = scale_pixels([photo.image.resize((SCAN_SIZE, SCAN_SIZE)) for photo in batch])
        for photo, cells in zip(batch, detect(images).numpy(), strict=True):
            scale_x, scale_y = (extent / SCAN_SIZE for extent in photo.image.size)
            squares: list[Square] = []
            for _, center_x, center_y, size in sorted(cells.reshape(-1, 4).tolist(), reverse=True):
                square = Square(center_x * scale_x, center_y * scale_y, size * max(scale_x, scale_y))
                if len(squares) < MAX_SQUARE_COUNT and all(is_separate(square, x) for x in squares):
                    squares.append(square)
            photo.hard_negatives = squares
