"""Stains, drawn in image space on a horizontal surface."""

import cv2
import numpy as np
from numpy.random import Generator

from rendering.renderer import Passes
from rendering.sampling import sample_log_uniform, sample_noise, sample_option

# Linear RGB transmittance of coffee, wine, tea and dirt.
STAIN_COLORS = ((0.45, 0.24, 0.09), (0.45, 0.09, 0.17), (0.66, 0.45, 0.2), (0.35, 0.3, 0.2))
TEXTURE_SIZE = 64


def add_stain(rng: Generator, passes: Passes, stain_index: int) -> None:
    """Darken part of one object in `passes`, and give those pixels the object index `stain_index`."""
    is_horizontal = passes.normal[..., 2] > 0.8
    candidates = np.argwhere(cv2.erode(is_horizontal.astype(np.uint8), np.ones((7, 15))))
    if len(candidates) == 0:
        return
    row, column = candidates[rng.integers(len(candidates))]
    distance = np.hypot(*(np.indices((TEXTURE_SIZE, TEXTURE_SIZE)) * 2 / TEXTURE_SIZE - 1))
    field = 0.55 - distance + 0.11 * sample_noise(rng, TEXTURE_SIZE, 4) + 0.04 * sample_noise(rng, TEXTURE_SIZE, 1)
    texture = np.clip(field * 25, 0, 1) * (rng.uniform(0.6, 0.9) + 0.08 * sample_noise(rng, TEXTURE_SIZE, 3))

    width = sample_log_uniform(rng, 26, 80)
    height = width * rng.uniform(0.3, 0.7)
    transform = np.array([[width / TEXTURE_SIZE, 0, column - width / 2], [0, height / TEXTURE_SIZE, row - height / 2]])
    density = cv2.warpAffine(texture.clip(0, 1), transform, is_horizontal.shape[::-1])
    density *= is_horizontal & (passes.object_indices == passes.object_indices[row, column])
    color = np.array(sample_option(rng, STAIN_COLORS)) * rng.uniform(0.8, 1.3, 3)
    passes.radiance[:] *= 1 + density[..., None] * (color - 1)
    passes.object_indices[density > 0.25] = stain_index
