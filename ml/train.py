"""Trains, calibrates and exports the insect classifier. A rerun resumes after the last stage."""

import argparse
import math
from dataclasses import replace
from pathlib import Path

import keras
import numpy as np

from backbone import build_backbone, estimate_batch_norm_statistics
from calibration import fit_temperature
from dataset import LICENCE_CLASSES, NONE_INDEX, Photo, assign_taxon_indices, read_photos
from export import export_model
from hard_negatives import assign_hard_negatives
from masks import assign_masks, compute_masks
from network import build_network, scale_pixels
from stages import BOOTSTRAP_STAGE, FINAL_STAGE, MASKED_STAGES, Stage, run_stage
from views import ViewSampler

RANDOM_SEED = 0
STATISTICS_VIEW_COUNT = 144


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--manifest", type=Path, required=True, help="path of train.csv")
    parser.add_argument(
        "--backbone", type=Path, required=True, help="path of objectron_solution_packed_assets.data"
    )
    parser.add_argument("--checkpoint-directory", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--model-version", required=True)
    parser.add_argument(
        "--licence-classes", nargs="+", choices=LICENCE_CLASSES, default=list(LICENCE_CLASSES)
    )
    parser.add_argument("--epoch-scale", type=float, default=1, help="multiplies every epoch count")
    return parser.parse_args()


def create_network(backbone_path: Path, photos: list[Photo], taxon_count: int) -> keras.Model:
    backbone = build_backbone(backbone_path)
    sampler = ViewSampler(photos, BOOTSTRAP_STAGE.view_size)
    images = [sampler.sample_view().image for _ in range(STATISTICS_VIEW_COUNT)]
    estimate_batch_norm_statistics(backbone, scale_pixels(images))
    return build_network(backbone, taxon_count)


def main() -> None:
    arguments = parse_arguments()
    keras.utils.set_random_seed(RANDOM_SEED)
    checkpoint_directory = arguments.checkpoint_directory
    checkpoint_directory.mkdir(parents=True, exist_ok=True)

    photos = read_photos(arguments.manifest, arguments.licence_classes)
    training_photos = [photo for photo in photos if not photo.is_calibration]
    calibration_photos = [photo for photo in photos if photo.is_calibration]
    taxon_count = assign_taxon_indices(training_photos)

    network = create_network(arguments.backbone, training_photos, taxon_count)

    def load_or_train_stage(stage: Stage) -> None:
        checkpoint_path = checkpoint_directory / f"{stage.name}.keras"
        if checkpoint_path.exists():
            network.load_weights(checkpoint_path)
        else:
            epoch_count = math.ceil(stage.epoch_count * arguments.epoch_scale)
            run_stage(network, training_photos, replace(stage, epoch_count=epoch_count))
            network.save(checkpoint_path)

    load_or_train_stage(BOOTSTRAP_STAGE)

    masks_path = checkpoint_directory / "masks.npy"
    if not masks_path.exists():
        np.save(masks_path, compute_masks(network, photos))
    assign_masks(photos, np.load(masks_path))

    for stage in MASKED_STAGES:
        load_or_train_stage(stage)

    assign_hard_negatives(network, [photo for photo in training_photos if photo.label_index == NONE_INDEX])
    load_or_train_stage(FINAL_STAGE)

    temperature = fit_temperature(network, calibration_photos)
    print(f"temperature {temperature}, fitted on {len(calibration_photos)} photos")
    export_model(network, temperature, arguments.model_version, arguments.output_directory)


if __name__ == "__main__":
    main()
