"""Per-cell image features from the pretrained MobileNetV2."""

from functools import cache
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from ai_edge_litert.interpreter import Interpreter
from ai_edge_litert.tools import flatbuffer_utils

from rooms.analysis.arrays import FloatArray, Pixels
from rooms.analysis.interface import GRID_SIZE
from rooms.analysis.preprocessing import normalise_exposure

# With a size of 32n + 1, padding is symmetric and the outer feature cells lie on the image border.
INPUT_SIZES = (193, 257, 321)

FEATURE_TENSOR_NAMES = (
    b"FeatureExtractor/MobilenetV2/expanded_conv_10/depthwise/Relu6",
    b"FeatureExtractor/MobilenetV2/expanded_conv_13/expand/Relu6",
    b"FeatureExtractor/MobilenetV2/expanded_conv_14/depthwise/Relu6",
)


class Backbone:
    """Runs on one core. An instance must not be called from two threads at once."""

    def __init__(self, model_path: Path) -> None:
        cv2.setNumThreads(1)
        model_content = read_feature_model(model_path)
        self._interpreters = {
            input_size: create_interpreter(model_content, input_size) for input_size in INPUT_SIZES
        }

    def extract_features(self, pixels: Pixels) -> FloatArray:
        """Return (GRID_SIZE, GRID_SIZE, channel) features, averaged over sizes and a flip."""
        normalised_image = normalise_exposure(pixels) * 2 - 1
        view_features = []
        for input_size, interpreter in self._interpreters.items():
            view = cv2.resize(
                normalised_image, (input_size, input_size), interpolation=cv2.INTER_AREA
            ).astype(np.float32)
            view_features.append(run_interpreter(interpreter, view))
            view_features.append(np.fliplr(run_interpreter(interpreter, np.fliplr(view))))
        # The square root keeps a few large activations from dominating a linear head.
        return np.asarray(np.sqrt(np.mean(view_features, axis=0)))


def read_feature_model(model_path: Path) -> bytes:
    """Return the detector in model_path, truncated so that it outputs FEATURE_TENSOR_NAMES."""
    # The schema's annotations declare every field optional, and names as str instead of bytes.
    model: Any = flatbuffer_utils.read_model(model_path)
    graph = model.subgraphs[0]
    # A fused tensor's name joins the names of its source operations with semicolons.
    tensor_names = [tensor.name.split(b";")[0] for tensor in graph.tensors]
    graph.outputs = [tensor_names.index(name) for name in FEATURE_TENSOR_NAMES]
    operator_outputs = [operator.outputs[0] for operator in graph.operators]
    graph.operators = graph.operators[: operator_outputs.index(graph.outputs[-1]) + 1]
    return bytes(flatbuffer_utils.convert_object_to_bytearray(model))


def create_interpreter(model_content: bytes, input_size: int) -> Interpreter:
    interpreter = Interpreter(model_content=model_content, num_threads=1)
    input_index = interpreter.get_input_details()[0]["index"]
    interpreter.resize_tensor_input(input_index, [1, input_size, input_size, 3])
    interpreter.allocate_tensors()
    return interpreter


def run_interpreter(interpreter: Interpreter, view: FloatArray) -> FloatArray:
    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], view[np.newaxis])
    interpreter.invoke()
    feature_maps = [
        interpreter.get_tensor(output["index"])[0] for output in interpreter.get_output_details()
    ]
    return np.concatenate([resample_to_grid(feature_map) for feature_map in feature_maps], axis=-1)


def resample_to_grid(feature_map: FloatArray) -> FloatArray:
    weights = get_resampling_weights(len(feature_map))
    # A matrix product this large would start BLAS threads, which then busy-wait on every core.
    resampled_rows = np.einsum("ry,yxf->rxf", weights, feature_map)
    return np.asarray(np.einsum("cx,rxf->rcf", weights, resampled_rows))


@cache
def get_resampling_weights(source_size: int) -> FloatArray:
    """Return the (GRID_SIZE, source_size) triangle filter from feature cells to grid cells."""
    source_centres = np.linspace(0, 1, source_size)
    grid_centres = (np.arange(GRID_SIZE) + 0.5) / GRID_SIZE
    filter_radius = max(1 / GRID_SIZE, 1 / (source_size - 1))
    weights = np.maximum(0, 1 - np.abs(grid_centres[:, None] - source_centres) / filter_radius)
    return np.asarray(weights / weights.sum(axis=1, keepdims=True), dtype=np.float32)
