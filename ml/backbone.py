"""Builds MobileNetV2 from the SSD model in Google's npm package @mediapipe/objectron."""

from dataclasses import dataclass
from pathlib import Path

import keras
import numpy as np
from numpy.typing import NDArray
from tensorflow.lite.python import schema_py_generated as schema

# Offset of the SSD .tflite in objectron_solution_packed_assets.data, from the package's loader.
SSD_BYTE_OFFSET = 184
OHWI_TO_HWIO = (1, 2, 3, 0)
BLOCK_COUNT = 17
# Blocks 0 to 3 hold generic edge and colour filters, and are the most expensive to train.
FROZEN_BLOCK_COUNT = 4
# The expansion of this block is the last feature map with stride 16.
STRIDE_16_BLOCK_INDEX = 13
POINTWISE_KERNEL_RMS = 0.1
DEPTHWISE_KERNEL_RMS = 0.3
BATCH_NORM_EPSILON = 1e-3
BATCH_NORM_MOMENTUM = 0.95
DROP_PATH_RATE = 0.1


@dataclass(frozen=True)
class Convolution:
    """A pretrained convolution in Keras's layout, with its batch normalisation folded in."""

    kernel: NDArray[np.float32]
    bias: NDArray[np.float32]
    stride: int
    is_depthwise: bool
    has_relu: bool


def read_convolutions(packed_assets_path: Path) -> list[Convolution]:
    """Returns the SSD model's convolutions in execution order, without its detection heads."""
    model = schema.ModelT.InitFromPackedBuf(packed_assets_path.read_bytes()[SSD_BYTE_OFFSET:], 0)
    graph = model.subgraphs[0]
    producers = {operator.outputs[0]: operator for operator in graph.operators}

    def read_weights(tensor_index: int) -> NDArray[np.float32]:
        # Every weight is a float16 constant behind a DEQUANTIZE operator.
        tensor = graph.tensors[producers[tensor_index].inputs[0]]
        values = np.frombuffer(bytes(model.buffers[tensor.buffer].data), np.float16)
        return values.reshape(tensor.shape).astype(np.float32)

    convolutions = []
    for operator in graph.operators:
        options = operator.builtinOptions
        is_depthwise = isinstance(options, schema.DepthwiseConv2DOptionsT)
        if not is_depthwise and not isinstance(options, schema.Conv2DOptionsT):
            continue
        if graph.tensors[operator.outputs[0]].name.startswith(b"BoxPredictor"):
            continue
        convolutions.append(
            Convolution(
                kernel=read_weights(operator.inputs[1]).transpose(OHWI_TO_HWIO),
                bias=read_weights(operator.inputs[2]),
                stride=options.strideW,
                is_depthwise=is_depthwise,
                has_relu=options.fusedActivationFunction != schema.ActivationFunctionType.NONE,
            )
        )
    return convolutions


def apply_convolution(
    features: keras.KerasTensor, convolution: Convolution, *, trainable: bool
) -> keras.KerasTensor:
    """Applies `convolution`; a trainable one gets a uniform kernel scale and batch normalisation.

    The normalisation starts as the inverse of the rescaling, so the output is unchanged.
    """
    kernel = convolution.kernel
    options = {"strides": convolution.stride, "padding": "same", "use_bias": not trainable}
    if convolution.is_depthwise:
        layer = keras.layers.DepthwiseConv2D(kernel.shape[:2], **options)
    else:
        layer = keras.layers.Conv2D(kernel.shape[3], kernel.shape[:2], **options)
    features = layer(features)

    if trainable:
        axes = (0, 1, 3) if convolution.is_depthwise else (0, 1, 2)
        target_rms = DEPTHWISE_KERNEL_RMS if convolution.is_depthwise else POINTWISE_KERNEL_RMS
        scale = np.sqrt(np.mean(kernel**2, axis=axes, keepdims=True)) / target_rms + 1e-8
        layer.set_weights([kernel / scale])
        batch_norm = keras.layers.BatchNormalization(momentum=BATCH_NORM_MOMENTUM, epsilon=BATCH_NORM_EPSILON)
        features = batch_norm(features)
        zeros = np.zeros_like(convolution.bias)
        unit_variance = zeros + 1 - BATCH_NORM_EPSILON
        batch_norm.set_weights([scale.ravel(), convolution.bias, zeros, unit_variance])
    else:
        layer.set_weights([kernel, convolution.bias])
        layer.trainable = False

    return keras.layers.ReLU(6.0)(features) if convolution.has_relu else features


def estimate_batch_norm_statistics(backbone: keras.Model, images: NDArray[np.float32]) -> None:
    """Sets each normalisation to the statistics of `images` without changing its output."""
    layers = [x for x in backbone.layers if isinstance(x, keras.layers.BatchNormalization)]
    layer_inputs = keras.Model(backbone.input, [layer.input for layer in layers])(images)
    for layer, values in zip(layers, layer_inputs, strict=True):
        scale, bias, _, _ = layer.get_weights()
        mean = np.mean(values, axis=(0, 1, 2))
        variance = np.var(values, axis=(0, 1, 2))
        deviation = np.sqrt(variance + BATCH_NORM_EPSILON)
        layer.set_weights([scale * deviation, bias + scale * mean, mean, variance])


def build_backbone(packed_assets_path: Path) -> keras.Model:
    """Returns a model from RGB in [-1, 1] to the feature maps with strides 16 and 32."""
    convolutions = iter(read_convolutions(packed_assets_path))
    images = keras.Input((None, None, 3))
    features = apply_convolution(images, next(convolutions), trainable=False)

    for block_index in range(BLOCK_COUNT):
        trainable = block_index >= FROZEN_BLOCK_COUNT
        block_input = features
        if block_index > 0:
            features = apply_convolution(features, next(convolutions), trainable=trainable)
        if block_index == STRIDE_16_BLOCK_INDEX:
            stride_16_features = features
        depthwise = next(convolutions)
        features = apply_convolution(features, depthwise, trainable=trainable)
        features = apply_convolution(features, next(convolutions), trainable=trainable)
        if depthwise.stride == 1 and features.shape[-1] == block_input.shape[-1]:
            if trainable:
                drop_path = keras.layers.Dropout(DROP_PATH_RATE, noise_shape=(None, 1, 1, 1))
                features = drop_path(features)
            features = keras.layers.Add()([block_input, features])

    features = apply_convolution(features, next(convolutions), trainable=True)
    return keras.Model(images, [stride_16_features, features], name="backbone")
