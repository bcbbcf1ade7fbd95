"""Reads the training manifest and splits it into training and calibration photos."""

import csv
import zlib
from collections import Counter
from dataclasses import dataclass, field
from pathlib import Path

from PIL import Image

LABELS = ("hymenoptera", "lepidoptera", "diptera", "coleoptera", "hemiptera", "other", "none")
NONE_INDEX = LABELS.index("none")
LICENCE_CLASSES = ("open", "noncommercial", "unstated")
NO_TAXON_INDEX = -1

MIN_TAXON_PHOTO_COUNT = 4
CALIBRATION_PERCENT = 6
# The caption of a Spipoll photo predicts its label.
SPIPOLL_CAPTION_HEIGHT = 13


@dataclass(frozen=True)
class Square:
    center_x: float
    center_y: float
    size: float


@dataclass
class Photo:
    image: Image.Image
    label_index: int
    taxon: str
    is_calibration: bool
    taxon_index: int = NO_TAXON_INDEX
    # The insect's opacity, with the size of `image`; None until `assign_masks` has run.
    mask: Image.Image | None = None
    # The most insect-like parts of a `none` photo; empty until `assign_hard_negatives` has run.
    hard_negatives: list[Square] = field(default_factory=list)


def read_photo(row: dict[str, str], photo_directory: Path) -> Photo:
    image = Image.open(photo_directory / row["file"]).convert("RGB")
    if row["source"] == "spipoll":
        image = image.crop((0, SPIPOLL_CAPTION_HEIGHT, image.width, image.height))
    return Photo(
        image=image,
        label_index=LABELS.index(row["label"]),
        taxon=f"{row['label']}/{row['taxon']}",
        # Hashing the group keeps the photos of one individual or series on one side of the split.
        is_calibration=zlib.crc32(row["group"].encode()) % 100 < CALIBRATION_PERCENT,
    )


def read_photos(manifest_path: Path, licence_classes: list[str]) -> list[Photo]:
    """Returns the photos of `manifest_path` whose licence class is in `licence_classes`."""
    with manifest_path.open(encoding="utf-8", newline="") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["licence_class"] in licence_classes]
    return [read_photo(row, manifest_path.parent) for row in rows]


def assign_taxon_indices(photos: list[Photo]) -> int:
    """Numbers the taxa that have at least MIN_TAXON_PHOTO_COUNT photos and returns their count."""
    photo_counts = Counter(photo.taxon for photo in photos)
    taxa = sorted(taxon for taxon, count in photo_counts.items() if count >= MIN_TAXON_PHOTO_COUNT)
    indices = {taxon: index for index, taxon in enumerate(taxa)}
    for photo in photos:
        photo.taxon_index = indices.get(photo.taxon, NO_TAXON_INDEX)
    return len(taxa)


def compute_sampling_weights(photos: list[Photo]) -> list[float]:
    """Returns weights that give each label the same total and favour its rare taxa."""
    photo_counts = Counter(photo.taxon for photo in photos)
    weights = [photo_counts[photo.taxon] ** -0.2 for photo in photos]
    totals = [0.0] * len(LABELS)
    for photo, weight in zip(photos, weights, strict=True):
        totals[photo.label_index] += weight
    return [weight / totals[photo.label_index] for photo, weight in zip(photos, weights, strict=True)]
