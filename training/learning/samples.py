"""Augmented square crops of aligned pairs, with their labels."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from learning.augmentation import Array, augment_photos, sample_smooth_field
from learning.network import OUTPUT_STRIDE
from learning.pairs import Pair

# Check pixels per cell of the sampling maps that `align:images` writes.
MAP_STRIDE = 4
MAX_OBJECT_INDEX = 1023
# Pixel counts of a changed object: below the first it has no loss weight, and at the second it has weight 1.
MIN_OBJECT_AREA = 30
UNIT_WEIGHT_AREA = 2500


class Sample(NamedTuple):
    """Arrays of shape (height, width, channels); `target` and `weight` have the network's output resolution."""

    reference: Array
    check: Array
    overlap: Array
    target: Array
    weight: Array


class State(NamedTuple):
    photo: Array
    object_indices: Array
    object_areas: Array


@cache
def load_state(photo_path: Path) -> State:
    object_indices = cv2.imread(str(photo_path.with_suffix(".index.png")), cv2.IMREAD_UNCHANGED)
    object_areas = np.bincount(object_indices.ravel(), minlength=MAX_OBJECT_INDEX + 1)
    return State(cv2.imread(str(photo_path), cv2.IMREAD_COLOR_RGB), object_indices, object_areas)


def load_flow(path: Path, width: int, height: int) -> Array:
    """Return the displacement in pixels from each check pixel to its position in the reference."""
    positions = np.fromfile(path, "<f4").reshape(height // MAP_STRIDE, width // MAP_STRIDE, 2) * (width, height)
    cell_centers = (np.dstack(list(np.indices(positions.shape[:2])[::-1])) + 0.5) * MAP_STRIDE
    return cv2.resize((positions - cell_centers).astype(np.float32), (width, height))


def sample_crop_positions(rng: Generator, width: int, height: int, crop_size: int) -> Array:
    """Return the check position (x, y) of each pixel of a randomly scaled and mirrored crop."""
    extents = crop_size * rng.triangular(0.85, 1.05, 1.35) * rng.uniform(0.92, 1.08, 2)
    axes = []
    for extent, length in zip(np.minimum(extents, (width - 1, height - 1)), (width, height), strict=True):
        # Clipping a wider range samples the edges of the frame as often as its centre.
        start = np.clip(rng.uniform(-0.2 * extent, length - 0.8 * extent), 0, length - 1 - extent)
        axes.append(np.linspace(start, start + extent, crop_size, dtype=np.float32))
    return np.dstack(np.meshgrid(axes[0][:: rng.choice([-1, 1])], axes[1]))


def crop_state(state: State, changed_indices: list[int], positions: Array) -> tuple[Array, Array]:
    """Return the photo at `positions`, and the area of the changed object at each pixel, or 0."""
    photo = cv2.remap(state.photo, positions, None, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    changed_areas = np.zeros(len(state.object_areas), np.float32)
    changed_areas[changed_indices] = state.object_areas[changed_indices]
    object_indices = cv2.remap(state.object_indices, positions, None, cv2.INTER_NEAREST)
    return photo.astype(np.float32) / 255, changed_areas.take(object_indices)


def reduce_to_output(values: Array) -> Array:
    size = len(values) // OUTPUT_STRIDE
    return cv2.resize(values.astype(np.float32), (size, size), interpolation=cv2.INTER_AREA)[..., None]


def create_sample(rng: Generator, pair: Pair, crop_size: int) -> Sample:
    reference_state, check_state = load_state(pair.reference_path), load_state(pair.check_path)
    height, width = check_state.object_indices.shape
    check_positions = sample_crop_positions(rng, width, height, crop_size)
    flow = cv2.remap(load_flow(pair.map_path, width, height), check_positions, None, cv2.INTER_LINEAR)
    if rng.random() < 0.15:
        flow += sample_smooth_field(rng, crop_size, int(rng.integers(2, 7)), 2) * rng.uniform(0.5, 3)
    reference_positions = check_positions + flow
    overlap = cv2.inRange(reference_positions, (-0.5, -0.5), (width - 0.5, height - 0.5)) > 0

    reference, reference_areas = crop_state(reference_state, pair.changed_indices, reference_positions)
    check, check_areas = crop_state(check_state, pair.changed_indices, check_positions)
    reference, check = augment_photos(rng, [reference, check])

    # Each defect counts once in the metrics, so the pixels of small objects weigh more.
    areas = np.maximum(reference_areas, check_areas)
    object_weight = np.sqrt(UNIT_WEIGHT_AREA / (areas + 1)).clip(0.6, 4) * (areas >= MIN_OBJECT_AREA)
    weight = reduce_to_output(np.where(areas > 0, object_weight, 1) * overlap)
    return Sample(reference, check, overlap[..., None].astype(np.float32), reduce_to_output(areas > 0), weight)
