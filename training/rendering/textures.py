"""Procedural tileable textures: sRGB arrays of shape (SIZE, SIZE, 3)."""

import colorsys

import cv2
import numpy as np
from numpy.random import Generator

from rendering.geometry import Array
from rendering.sampling import sample_color, sample_log_uniform, sample_noise, sample_option

SIZE = 256


def create_grain_texture(rng: Generator, color: Array) -> Array:
    noise = sample_noise(rng, SIZE, rng.uniform(0.6, 2)) + 0.4 * sample_noise(rng, SIZE, rng.uniform(4, 20))
    return (1 + sample_log_uniform(rng, 0.004, 0.07) * noise[..., None]) * color


def create_wood_texture(rng: Generator) -> Array:
    color = colorsys.hsv_to_rgb(rng.uniform(0.05, 0.1), rng.uniform(0.2, 0.65), rng.triangular(0.2, 0.72, 0.85))
    grain = sample_noise(rng, SIZE, 20, 0.6) + sample_noise(rng, SIZE, 40, 2.5)
    return (1 + rng.uniform(0.015, 0.07) * grain[..., None]) * color


def create_plank_texture(rng: Generator) -> Array:
    rows = []
    gap_gain = rng.uniform(0.3, 0.9)
    for row in np.split(create_wood_texture(rng), 16):
        row[0] *= gap_gain
        row[:, 0] *= gap_gain
        rows.append(np.roll(row * rng.normal(1, 0.05), rng.integers(SIZE), 1))
    return np.vstack(rows)


def create_tile_texture(rng: Generator) -> Array:
    width, height = sample_option(rng, [(64, 64), (32, 32), (64, 32), (16, 64), (32, 16), (128, 64)])
    y, x = np.indices((SIZE, SIZE))
    if rng.random() < 0.3:
        x = (x + y // height * width // 2) % SIZE
    gains = rng.normal(1, sample_log_uniform(rng, 0.005, 0.1), (SIZE, SIZE, 1))[y // height, x // width]
    pixels = create_grain_texture(rng, sample_color(rng, 0.75)) * gains
    is_grout = (x % width == 0) | (y % height == 0)
    pixels[is_grout] = (pixels[is_grout] + rng.uniform(0.2, 0.9)) / 2
    return pixels


def create_pattern_texture(rng: Generator) -> Array:
    """Return stripes, checks, a lattice or blobs in two or three colours."""
    pixels = create_grain_texture(rng, sample_color(rng))
    for _ in range(rng.integers(1, 3)):
        y, x = np.indices((SIZE, SIZE)) * rng.integers(2, 9) / SIZE % 1
        duty_cycle = rng.uniform(0.1, 0.5)
        masks = [
            x < duty_cycle,
            y < duty_cycle,
            (x < duty_cycle) ^ (y < duty_cycle),
            np.abs(np.abs(x - 0.5) + np.abs(y - 0.5) - 0.5) < duty_cycle / 5,
            sample_noise(rng, SIZE, rng.uniform(2, 10)) > rng.uniform(0, 1.2),
        ]
        pixels += sample_option(rng, masks)[..., None] * rng.uniform(0.2, 1) * (sample_color(rng) - pixels)
    return pixels


def create_print_texture(rng: Generator) -> Array:
    """Return overlapping ellipses and lines of text, as on packaging, posters and printed fabric."""
    colors = [(sample_color(rng, 0.4) * 255).tolist() for _ in range(rng.integers(3, 7))]
    pixels = np.full((SIZE, SIZE, 3), colors[0], np.uint8)
    for _ in range(int(sample_log_uniform(rng, 8, 150))):
        center, color = rng.integers(SIZE, size=2).tolist(), sample_option(rng, colors)
        if rng.random() < 0.25:
            cv2.putText(pixels, str(rng.integers(10**6)), center, 0, rng.uniform(0.4, 1.4), color, 2)
        else:
            axes = [int(sample_log_uniform(rng, 3, 50)) for _ in range(2)]
            cv2.ellipse(pixels, center, axes, rng.uniform(0, 180), 0, 360, color, -1)
    return pixels / 255


def create_exterior_texture(rng: Generator) -> Array:
    """Return an equirectangular panorama: a cloudy sky above mottled terrain."""
    elevation = np.linspace(-1, 1, SIZE)[:, None] + 0.04 * sample_noise(rng, SIZE, rng.uniform(2, 8))
    clouds = np.clip(0.4 + 0.3 * sample_noise(rng, SIZE, 6, 3), 0, 1)[..., None]
    sky = clouds * 0.96 + (1 - clouds) * np.array([0.5, 0.68, 0.9])
    terrain = (0.2 + 0.6 * sample_color(rng, 0.2)) * (1 + rng.uniform(0, 0.3) * sample_noise(rng, SIZE, 0.8)[..., None])
    return np.where(elevation[..., None] > rng.uniform(-0.05, 0.15), sky, terrain)
