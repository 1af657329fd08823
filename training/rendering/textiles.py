"""Textile meshes. Each call gives new wrinkles."""

import numpy as np
from bpy.types import Material
from numpy.random import Generator

from rendering.geometry import Array, Mesh, create_box, create_grid, join_meshes, normalize_vectors, smooth_path
from rendering.sampling import sample_folds, sample_waves, sample_wrinkles


def get_hem_profile(x: Array, y: Array, hem_width: float) -> Array:
    """Return 0 on the boundary of the grid, rising along a quarter circle to 1 at `hem_width`."""
    distance = np.minimum.reduce([x - x.min(), x.max() - x, y - y.min(), y.max() - y])
    return np.sqrt(1 - (1 - np.minimum(distance / hem_width, 1)) ** 2)


def get_normals(points: Array) -> Array:
    return normalize_vectors(np.cross(np.gradient(points, axis=1), np.gradient(points, axis=0)))


def create_pillow(rng: Generator, size: tuple[float, float, float], tilt: float, material: Material) -> Mesh:
    """Create a pillow centred on the origin, raised from the XY plane by about `tilt` degrees."""
    width, height, thickness = size
    u, v = np.meshgrid(*[np.sin(np.linspace(-np.pi / 2, np.pi / 2, 26))] * 2)
    x, y = u * width / 2 * (1 - 0.07 * (1 - v**2)), v * height / 2 * (1 - rng.uniform(0.06, 0.13) * (1 - u**2))
    profile = ((1 - np.abs(u) ** 2.4) * (1 - np.abs(v) ** 2.4)) ** 0.48
    wrinkles = 0.4 * sample_wrinkles(rng, x, y, 14, 0.1, 0.016) + 0.006 * sample_waves(rng, x, y, 0.3)
    z = profile * thickness / 2 + wrinkles * profile**0.5
    pillow = join_meshes(create_grid(np.dstack([x, y, sign * z]), material) for sign in (1, -1))
    return pillow.rotate("X", tilt + rng.uniform(-3, 3)).rotate("Y", rng.uniform(-2, 2))


def create_curtain(rng: Generator, width: float, height: float, material: Material) -> Mesh:
    width *= rng.uniform(0.92, 1.08)
    u, v = np.meshgrid(np.linspace(-0.5, 0.5, round(110 * width)), np.linspace(1, 0, 14))
    phase = u * width * 2 * np.pi / 0.105 + (0.3 + 1.1 * v) * sample_waves(rng, u * width, v * 0.13, 0.4)
    depth = (0.022 + 0.018 * v) * np.sin(phase) + 0.008 * v * sample_waves(rng, u, v * 0.2, 0.5)
    x = u * width * (1 + v * rng.uniform(-0.07, 0.07)) + 0.008 * np.sin(2 * phase)
    return create_grid(np.dstack([x, depth, 0.02 + (1 - v) * height]), material)


def create_folded_towels(rng: Generator, material: Material) -> Mesh:
    width, depth = rng.uniform(0.25, 0.42), rng.uniform(0.18, 0.3)
    return join_meshes(
        create_box(width - 0.012 * index, depth - 0.01 * index, (0, 0.032), material, 0.014)
        .rotate("Z", rng.normal(0, 2))
        .translate(z=0.03 * index)
        for index in range(rng.integers(2, 7))
    )


def create_hanging_towel(rng: Generator, width: float, length: float, material: Material) -> Mesh:
    """Create a towel folded over a rail that runs along X through the origin."""
    length += rng.uniform(-0.025, 0.025)
    section = smooth_path([(-0.03, -length), (-0.03, -0.03), (-0.03, 0.03), (0.03, 0.03), (0.03, -length - 0.05)], 3)
    x, y = np.meshgrid(np.linspace(-width / 2, width / 2, 20), section[:, 0])
    z = np.broadcast_to(section[:, 1:], x.shape)
    return create_grid(np.dstack([x, y + 0.016 * z * sample_waves(rng, x, z * 0.2, 0.2), z]), material)


def create_laundry(rng: Generator, material: Material) -> Mesh:
    """Create a crumpled cloth resting on z=0."""
    x, y = np.meshgrid(*(np.linspace(-half, half, 40) for half in rng.uniform(0.1, 0.3, 2)))
    folds = sample_folds(rng, x, y, 0.35) + 0.5 * sample_folds(rng, x, y, 0.2)
    z = 0.01 + rng.uniform(0.03, 0.09) * (0.2 + folds) * (0.3 + 0.7 * get_hem_profile(x, y, 0.08))
    warped = [axis + 0.035 * sample_waves(rng, x, y, 0.5) + 0.012 * sample_waves(rng, x, y, 0.2) for axis in (x, y)]
    return create_grid(np.dstack([*warped, z]), material)
