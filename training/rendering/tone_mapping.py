"""A phone camera's white balance, exposure and tone curve. Blur and noise are added at training time."""

import cv2
import numpy as np
from numpy.random import Generator

from rendering.geometry import Array

LUMINANCE_WEIGHTS = np.array([0.2126, 0.7152, 0.0722], np.float32)


def apply_tone_mapping(rng: Generator, radiance: Array, albedo: Array) -> Array:
    """Convert linear RGB `radiance` to 8-bit BGR."""
    image = np.maximum(radiance, 1e-5)
    luminance = image @ LUMINANCE_WEIGHTS
    illuminants = (image / np.maximum(albedo, 0.03) ** 0.88)[::4, ::4].reshape(-1, 3)
    gains = np.median(illuminants / illuminants.mean(1, keepdims=True), 0) ** -rng.uniform(0.55, 0.9)
    gains *= (1.03, 1, 0.95)
    image = image * gains / (gains @ LUMINANCE_WEIGHTS)

    # Auto exposure, then local tone mapping on an edge-preserving base layer.
    log_luminance = np.log(luminance + 0.02 * luminance.mean())
    log_mean = float(log_luminance.mean())
    base = cv2.bilateralFilter(cv2.resize(log_luminance, None, fx=0.25, fy=0.25), 9, 0.9, 3)
    base = cv2.resize(base, luminance.shape[::-1]) - log_mean
    target = rng.uniform(0.22, 0.38) * (float(albedo.mean()) / 0.45) ** 0.5
    image *= (target * np.exp(-log_mean - rng.uniform(0, 0.3) * base))[..., None]
    image += 0.05 * cv2.GaussianBlur(np.clip(image - 1, 0, 4), (0, 0), 2.5)

    image = image**1.12 * 1.3
    image = (image / (1 + image**1.8) ** (1 / 1.8)) ** (1 / 2.2)
    return (image[..., ::-1] * 255).round().astype(np.uint8)
