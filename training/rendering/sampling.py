"""Random values and random fields."""

import colorsys
from collections.abc import Sequence
from typing import TypeVar

import numpy as np
from numpy.random import Generator

from rendering.geometry import Array

Option = TypeVar("Option")


def sample_option(rng: Generator, options: Sequence[Option]) -> Option:
    return options[int(rng.integers(len(options)))]


def sample_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def sample_color(rng: Generator, neutral_probability: float = 0.5) -> Array:
    """Return an sRGB colour: near-white, near-black or beige with `neutral_probability`, otherwise any hue."""
    if rng.random() < neutral_probability:
        value = rng.uniform(*sample_option(rng, [(0.84, 0.95), (0.84, 0.95), (0.4, 0.85), (0.08, 0.35)]))
        return np.array(colorsys.hsv_to_rgb(rng.uniform(0.06, 0.14), rng.uniform(0, 0.5) ** 2, value))
    return np.array(colorsys.hsv_to_rgb(rng.random() ** 1.5, rng.uniform(0.15, 0.85), rng.uniform(0.25, 0.9)))


def sample_noise(rng: Generator, size: int, sigma_x: float, sigma_y: float | None = None) -> Array:
    """Return tileable unit-variance Gaussian noise with correlation lengths in pixels."""
    frequency_x = np.fft.rfftfreq(size)[None] * sigma_x
    frequency_y = np.fft.fftfreq(size)[:, None] * (sigma_y or sigma_x)
    kernel = np.exp(-2 * np.pi**2 * (frequency_x**2 + frequency_y**2))
    noise = np.fft.irfft2(np.fft.rfft2(rng.standard_normal((size, size))) * kernel)
    return ((noise - noise.mean()) / noise.std()).astype(np.float32)


def sample_waves(rng: Generator, x: Array, y: Array, wavelength: float) -> Array:
    """Return a smooth random field of approximately unit variance."""
    wave_vectors = rng.normal(0, 4.4 / wavelength, (2, 10))
    phases = np.stack([x, y], -1) @ wave_vectors + rng.uniform(0, 2 * np.pi, 10)
    return np.sin(phases.astype(np.float32)).sum(-1) / 2.2


def sample_wrinkles(rng: Generator, x: Array, y: Array, count: int, length: float, width: float) -> Array:
    """Return a height field of `count` curved ridges whose heights are proportional to their widths."""
    x, y = x.astype(np.float32), y.astype(np.float32)
    heights = np.zeros_like(x)
    for center_x, center_y, angle in rng.uniform((x.min(), y.min(), 0), (x.max(), y.max(), np.pi), (count, 3)):
        dx, dy = x - center_x, y - center_y
        ridge_length, ridge_width = length * rng.uniform(0.5, 1.6), width * rng.uniform(0.6, 1.6)
        along = (dx * np.cos(angle) + dy * np.sin(angle)) / ridge_length
        across = (dy * np.cos(angle) - dx * np.sin(angle) + rng.normal(0, 0.12) * ridge_length * along**2) / ridge_width
        heights += rng.uniform(-0.6, 1) * ridge_width * np.exp(-np.minimum(along**2, 30)) / (1 + across**2)
    return heights


def sample_folds(rng: Generator, x: Array, y: Array, wavelength: float) -> Array:
    """Return meandering rounded ridges in [0, 1], elongated along a random direction."""
    angle = rng.uniform(0, np.pi)
    along, across = x * np.cos(angle) + y * np.sin(angle), y * np.cos(angle) - x * np.sin(angle)
    field = sample_waves(rng, along * 0.3, across + 0.07 * sample_waves(rng, x, y, 1.1), wavelength)
    return np.exp(-((field / 0.55) ** 2)) * (0.55 + 0.45 * np.tanh(sample_waves(rng, x, y, 1.0)))
