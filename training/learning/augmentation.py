"""Photometric augmentation of float32 RGB images in [0, 1]."""

from typing import Any

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

Array = NDArray[Any]


def sample_smooth_field(rng: Generator, size: int, cell_count: int, channel_count: int) -> Array:
    """Return smooth noise of about unit variance and shape (size, size, channel_count)."""
    cells = rng.standard_normal((cell_count, cell_count, channel_count), np.float32)
    return cv2.resize(cells, (size, size), interpolation=cv2.INTER_CUBIC).reshape(size, size, channel_count)


def recolor_scene(rng: Generator, images: list[Array]) -> list[Array]:
    """Apply one change of hue, saturation and contrast to all `images`, which gives a differently decorated room."""
    saturation = rng.uniform(0.6, 1.5)
    matrix = saturation * np.eye(3) + (1 - saturation) / 3
    if rng.random() < 0.2:
        matrix = rng.permutation(matrix)
    gamma = float(np.exp(rng.triangular(-0.2, 0, 0.7)))
    return [cv2.pow(cv2.transform(image, matrix).clip(1e-3, 1), gamma) for image in images]


def add_light_patch(rng: Generator, image: Array) -> Array:
    """Draw a sheared row of window panes as a soft shadow or as sunlight."""
    size = len(image)
    mask = np.zeros((size, size), np.float32)
    origin, axes = rng.uniform(0, size, 2), rng.normal(0, size * rng.uniform(0.08, 0.3), (2, 2))
    for index in range(rng.integers(1, 4)):
        corners = np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) + np.array([1.15 * index, 0])
        cv2.fillConvexPoly(mask, (origin + corners @ axes).astype(np.int32), 1)
    if rng.random() < 0.25:
        return image * (1 - rng.uniform(0.1, 0.35) * cv2.GaussianBlur(mask, (0, 0), rng.uniform(2, 6))[..., None])
    gain = (rng.uniform(0.4, 2.6) * np.array([1, 0.88, 0.7]) ** rng.uniform(0, 1.5)).astype(np.float32)
    # Saturates towards white, as a camera's tone curve does.
    exponent = 1 + gain * cv2.GaussianBlur(mask, (0, 0), rng.uniform(0.6, 2))[..., None]
    return 1 - cv2.exp(exponent * cv2.log(np.maximum(1 - image, 1e-3)))


def vary_lighting(rng: Generator, image: Array, strength: float) -> Array:
    if rng.random() < 0.35 * strength:
        image = add_light_patch(rng, image)
    cell_count = rng.integers(2, 6)
    log_gains = rng.normal(0, 0.1, (cell_count, cell_count, 1)) + rng.normal(0, 0.02, (cell_count, cell_count, 3))
    log_gains += rng.normal(-0.03, 0.13) + rng.normal(0, 0.04, 3)
    gains = cv2.resize(np.exp(strength * log_gains, dtype=np.float32), image.shape[:2], interpolation=cv2.INTER_CUBIC)
    veiling_glare = strength * rng.uniform(-0.02, 0.04)
    return cv2.pow(np.maximum(image, 0), np.exp(strength * rng.normal(0, 0.12))) * gains + veiling_glare


def simulate_camera(rng: Generator, image: Array) -> Array:
    """Add blur or sharpening, sensor noise and JPEG artefacts."""
    if rng.random() < 0.15:
        image = cv2.GaussianBlur(image, (0, 0), sigmaX=rng.uniform(0.3, 1.1), sigmaY=rng.uniform(0.3, 1.1))
    else:
        amount = rng.uniform(0, 0.9)
        image = cv2.addWeighted(image, 1 + amount, cv2.GaussianBlur(image, (5, 5), 0.9), -amount, 0)
    image = image + (rng.random(image.shape, np.float32) - 0.5) * (0.05 * rng.random() ** 3)
    if rng.random() < 0.2:
        quality = [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(60, 95))]
        _, encoded = cv2.imencode(".jpg", (image.clip(0, 1) * 255).astype(np.uint8), quality)
        image = cv2.imdecode(encoded, cv2.IMREAD_COLOR).astype(np.float32) / 255
    return image.clip(0, 1)


def augment_photos(rng: Generator, images: list[Array]) -> list[Array]:
    strength = rng.uniform(0.1, 1)
    return [simulate_camera(rng, vary_lighting(rng, image, strength)) for image in recolor_scene(rng, images)]
