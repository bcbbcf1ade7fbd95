"""Draws augmented training views: crops, composites and backgrounds without an insect."""

import math
import random
from dataclasses import dataclass, replace
from itertools import accumulate

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter, ImageStat

from dataset import NO_TAXON_INDEX, NONE_INDEX, Photo, Square, compute_sampling_weights

BILINEAR = Image.Resampling.BILINEAR
# A smaller crop of a 256-pixel training photo has too little detail.
MIN_CROP_SIZE = 80
# A steep curve makes a pasted insect opaque and removes the remaining background around it.
OPACITY_BY_MASK_VALUE = [min(max(2 * value - 70, 0), 255) for value in range(256)]


@dataclass(frozen=True)
class View:
    image: Image.Image
    mask: Image.Image
    label_index: int
    taxon_index: int


def find_insect(mask: Image.Image) -> Square | None:
    """Returns the square around the central 96% of the opaque pixels of `mask`, if it has any."""
    is_opaque = np.asarray(mask) > 127
    if not is_opaque.any():
        return None
    limits = np.array([0.02, 0.98]) * is_opaque.sum()
    left, right = np.searchsorted(is_opaque.sum(axis=0).cumsum(), limits)
    top, bottom = np.searchsorted(is_opaque.sum(axis=1).cumsum(), limits)
    size = max(right - left, bottom - top) + 1
    return Square(float(left + right + 1) / 2, float(top + bottom + 1) / 2, float(size))


def sample_log_uniform(minimum: float, maximum: float) -> float:
    return math.exp(random.uniform(math.log(minimum), math.log(maximum)))


def crop_view(photo: Photo, square: Square, view_size: int) -> View:
    """Crops `square`, moved and trimmed to fit inside the photo, and resizes it to `view_size`."""
    width, height = min(square.size, photo.image.width), min(square.size, photo.image.height)
    left = min(max(square.center_x - width / 2, 0), photo.image.width - width)
    top = min(max(square.center_y - height / 2, 0), photo.image.height - height)
    box = (left, top, min(left + width, photo.image.width), min(top + height, photo.image.height))
    size = (view_size, view_size)
    mask = photo.mask.resize(size, BILINEAR, box) if photo.mask else Image.new("L", size)
    return View(photo.image.resize(size, BILINEAR, box), mask, photo.label_index, photo.taxon_index)


def crop_randomly(photo: Photo, view_size: int, min_scale: float) -> View:
    size = min(photo.image.size) * random.uniform(min_scale, 1)
    center_x, center_y = (
        size / 2 + (extent - size) * random.betavariate(2, 2) for extent in photo.image.size
    )
    return crop_view(photo, Square(center_x, center_y, size), view_size)


def crop_around_insect(photo: Photo, view_size: int, margin: float, max_shift: float) -> View:
    """Crops `margin` times the insect's size, off centre by up to `max_shift` of the crop."""
    insect = find_insect(photo.mask) if photo.mask else None
    if insect is None:
        return crop_randomly(photo, view_size, min_scale=0.6)
    size = min(max(insect.size * margin, MIN_CROP_SIZE), min(photo.image.size) * 1.2)
    shift_x, shift_y = (size * random.uniform(-max_shift, max_shift) for _ in range(2))
    square = Square(insect.center_x + shift_x, insect.center_y + shift_y, size)
    return crop_view(photo, square, view_size)


def rotate_randomly(view: View) -> View:
    image, mask = view.image, view.mask
    if random.random() < 0.4:
        angle = random.uniform(-45, 45)
        mean_colour = tuple(round(value) for value in ImageStat.Stat(image).mean)
        image = image.rotate(angle, Image.Resampling.BICUBIC, fillcolor=mean_colour)
        mask = mask.rotate(angle, BILINEAR)
    transposition = random.choice([None, *Image.Transpose])
    if transposition is not None:
        image, mask = image.transpose(transposition), mask.transpose(transposition)
    return replace(view, image=image, mask=mask)


def distort_colours(image: Image.Image) -> Image.Image:
    """Varies exposure, saturation, contrast, white balance and focus, as phone cameras do."""
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Color, ImageEnhance.Contrast):
        image = enhancer(image).enhance(sample_log_uniform(0.72, 1.38))
    red, green, blue = (random.uniform(0.9, 1.1) for _ in range(3))
    image = image.convert("RGB", (red, 0, 0, 0, 0, green, 0, 0, 0, 0, blue, 0))
    if random.random() < 0.15:
        image = image.filter(ImageFilter.GaussianBlur(image.width * random.uniform(0.003, 0.011)))
    return image


def paste_cutout(background: Image.Image, cutout: View) -> Image.Image:
    """Pastes `cutout` at a random position of `background`; returns its mask at that position."""
    free_space = background.width - cutout.image.width
    position = (random.randint(0, free_space), random.randint(0, free_space))
    background.paste(cutout.image, position, cutout.mask.point(OPACITY_BY_MASK_VALUE))
    mask = Image.new("L", background.size)
    mask.paste(cutout.mask, position)
    return mask


class ViewSampler:
    """Draws label-balanced views of `photos`. Composites and backgrounds need their masks."""

    def __init__(self, photos: list[Photo], view_size: int) -> None:
        self.view_size = view_size
        self.flowers = [photo for photo in photos if photo.label_index == NONE_INDEX]
        self.insects = [photo for photo in photos if photo.label_index != NONE_INDEX]
        self.cumulative_weights = list(accumulate(compute_sampling_weights(self.insects)))

    def sample_view(self) -> View:
        if self.insects[0].mask is None:
            view = random.choices([self.sample_crop, self.sample_flower], [6, 1])[0]()
        else:
            samplers = [
                self.sample_crop,
                self.sample_composite,
                self.sample_background,
                self.sample_hard_negative,
            ]
            weights = [62, 18, 7, 13] if self.flowers[0].hard_negatives else [57, 29, 14, 0]
            view = random.choices(samplers, weights)[0]()
        return replace(view, image=distort_colours(view.image))

    def sample_insect(self) -> Photo:
        return random.choices(self.insects, cum_weights=self.cumulative_weights)[0]

    def sample_crop(self) -> View:
        margin = sample_log_uniform(0.85, 1.9)
        view = crop_around_insect(self.sample_insect(), self.view_size, margin, max_shift=0.12)
        return rotate_randomly(view)

    def sample_flower(self) -> View:
        photo = random.choice(self.flowers)
        return rotate_randomly(crop_randomly(photo, self.view_size, min_scale=0.3))

    def sample_hard_negative(self) -> View:
        photo = random.choice(self.flowers)
        square = random.choice(photo.hard_negatives)
        size = max(square.size, MIN_CROP_SIZE) * sample_log_uniform(1, 1.9)
        return rotate_randomly(crop_view(photo, replace(square, size=size), self.view_size))

    def sample_surroundings(self) -> View:
        """Returns a part of an insect photo without the insect: leaves, bark, a wall or a hand."""
        while True:
            photo = self.sample_insect()
            size = random.uniform(MIN_CROP_SIZE, 2 * MIN_CROP_SIZE)
            center_x, center_y = (random.uniform(0, extent) for extent in photo.image.size)
            view = crop_view(photo, Square(center_x, center_y, size), self.view_size)
            if np.asarray(view.mask).max() < 64:
                return rotate_randomly(View(view.image, view.mask, NONE_INDEX, NO_TAXON_INDEX))

    def sample_cutout(self, scale: float) -> View:
        size = round(self.view_size * scale)
        return rotate_randomly(crop_around_insect(self.sample_insect(), size, 1.25, max_shift=0))

    def sample_background(self) -> View:
        view = self.sample_flower() if random.random() < 0.75 else self.sample_surroundings()
        if random.random() < 0.4:
            # An insect-shaped piece of a flower, so that a pasted edge does not predict an insect.
            shape = self.sample_cutout(sample_log_uniform(0.15, 0.7))
            texture = self.sample_flower().image.resize(shape.image.size, BILINEAR)
            paste_cutout(view.image, replace(shape, image=texture))
        return view

    def sample_composite(self) -> View:
        is_close_up = random.random() < 0.45
        scale = random.uniform(0.65, 1) if is_close_up else sample_log_uniform(0.16, 0.6)
        cutout = self.sample_cutout(scale)
        image = self.sample_background().image
        mask = paste_cutout(image, cutout)
        return replace(cutout, image=image, mask=mask)
