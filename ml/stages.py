"""The training schedule and the loop that runs one stage of it."""

import time
from collections.abc import Iterator
from dataclasses import dataclass

import keras
import numpy as np
import tensorflow as tf

from dataset import Photo
from losses import Example, compute_label_loss, compute_locator_loss, encode_view
from views import ViewSampler

BATCH_SIZE = 48
WARMUP_STEP_COUNT = 60
BATCH_NORM_STEP_COUNT = 60
EMA_MOMENTUM = 0.995


@dataclass(frozen=True)
class Stage:
    name: str
    view_size: int
    epoch_count: int
    peak_learning_rate: float
    final_learning_rate: float


# Trains on labels alone. Its activations give the masks that the later stages need.
BOOTSTRAP_STAGE = Stage("bootstrap", 128, 12, 1.5e-3, 0)
MASKED_STAGES = (
    Stage("small", 128, 20, 1.5e-3, 1.1e-3),
    Stage("medium", 160, 13, 1.1e-3, 3e-4),
)
# Adds the hard negatives that the network of the previous stage finds.
FINAL_STAGE = Stage("final", 224, 5, 4e-4, 2e-5)


def create_batches(photos: list[Photo], view_size: int) -> Iterator[Example]:
    sampler = ViewSampler(photos, view_size)

    def generate_examples() -> Iterator[Example]:
        while True:
            yield encode_view(sampler.sample_view())

    signature = tf.nest.map_structure(
        lambda value: tf.TensorSpec(value.shape, value.dtype), next(generate_examples())
    )
    examples = tf.data.Dataset.from_generator(generate_examples, output_signature=signature)
    return iter(examples.batch(BATCH_SIZE, drop_remainder=True).prefetch(4))


def create_optimizer(stage: Stage, step_count: int) -> keras.Optimizer:
    warmup_step_count = min(WARMUP_STEP_COUNT, step_count // 4)
    schedule = keras.optimizers.schedules.CosineDecay(
        initial_learning_rate=1e-5,
        warmup_target=stage.peak_learning_rate,
        warmup_steps=warmup_step_count,
        decay_steps=step_count - warmup_step_count,
        alpha=stage.final_learning_rate / stage.peak_learning_rate,
    )
    # In a short stage, EMA_MOMENTUM would leave the average near the initial weights.
    ema_momentum = min(EMA_MOMENTUM, 1 - 4 / step_count)
    optimizer = keras.optimizers.AdamW(schedule, weight_decay=0.05, use_ema=True, ema_momentum=ema_momentum)
    optimizer.exclude_from_weight_decay(var_names=["gamma", "beta", "bias"])
    return optimizer


def run_stage(network: keras.Model, photos: list[Photo], stage: Stage) -> None:
    """Trains `network` in place and leaves it with the moving average of its weights."""
    has_masks = photos[0].mask is not None
    # The untrained locator outputs zeros, which makes the pooling a plain average.
    network.get_layer("locator").trainable = has_masks
    steps_per_epoch = len(photos) // BATCH_SIZE
    optimizer = create_optimizer(stage, steps_per_epoch * stage.epoch_count)
    optimizer.build(network.trainable_variables)

    @tf.function
    def run_step(batch: Example) -> tuple[tf.Tensor, tf.Tensor]:
        with tf.GradientTape() as tape:
            label_logits, taxon_logits, cells = network(batch.image, training=True)
            label_loss = compute_label_loss(batch, label_logits, taxon_logits)
            locator_loss = compute_locator_loss(batch, cells) if has_masks else tf.zeros(())
            loss = label_loss + locator_loss
        optimizer.apply(tape.gradient(loss, network.trainable_variables))
        return label_loss, locator_loss

    batches = create_batches(photos, stage.view_size)
    for epoch_index in range(stage.epoch_count):
        start_time = time.monotonic()
        losses = [run_step(next(batches)) for _ in range(steps_per_epoch)]
        label_loss, locator_loss = np.mean(losses, axis=0)
        print(
            f"{stage.name} epoch {epoch_index + 1}/{stage.epoch_count}: label loss {label_loss:.3f},"
            f" locator loss {locator_loss:.3f}, {time.monotonic() - start_time:.0f} s",
            flush=True,
        )

    optimizer.finalize_variable_values(network.trainable_variables)
    # The averaged weights need their own batch normalisation statistics.
    update_statistics = tf.function(lambda images: network(images, training=True))
    for _ in range(BATCH_NORM_STEP_COUNT):
        update_statistics(next(batches).image)
