"""Random materials for each kind of surface."""

from pathlib import Path

import cv2
import numpy as np
from bpy.types import Material
from numpy.random import Generator

from rendering import textures
from rendering.sampling import sample_color, sample_log_uniform, sample_option
from rendering.shaders import create_solid_material, create_textured_material


class MaterialSampler:
    def __init__(self, rng: Generator, texture_paths: list[Path]) -> None:
        self.rng = rng
        self.texture_paths = texture_paths
        self.white = create_solid_material(np.array([0.94, 0.935, 0.92]), 1)
        self.ceramic = create_solid_material(np.array([0.94, 0.94, 0.92]), 0.12)
        self.screen = create_solid_material(np.full(3, 0.05), rng.uniform(0.03, 0.2))
        self.mirror = create_solid_material(np.full(3, 0.95), 0, metallic=1)
        metal_color = sample_option(rng, [(0.85, 0.85, 0.85), (0.85, 0.72, 0.47), (0.25, 0.25, 0.26)])
        self.metal = create_solid_material(np.array(metal_color), rng.uniform(0.15, 0.4), metallic=1)

    def sample_solid(self) -> Material:
        return create_solid_material(sample_color(self.rng), self.rng.uniform(0.1, 1))

    def sample_print(self, period: float) -> Material:
        """Return a procedural print or a photographic texture of the furniture catalog."""
        if self.rng.random() < 0.5:
            pixels = textures.create_print_texture(self.rng)
        else:
            photo = cv2.imread(str(sample_option(self.rng, self.texture_paths)))
            pixels = cv2.resize(photo, (textures.SIZE, textures.SIZE), interpolation=cv2.INTER_AREA)[..., ::-1] / 255
        return create_textured_material(pixels, period, self.rng.uniform(0.4, 1.5))

    def sample_prop(self) -> Material:
        if self.rng.random() < 0.08:
            return self.metal
        return self.sample_solid() if self.rng.random() < 0.65 else self.sample_print(self.rng.uniform(0.2, 0.7))

    def sample_fabric(self, white_probability: float = 0.1) -> Material:
        rng, period = self.rng, sample_log_uniform(self.rng, 0.35, 1.5)
        if rng.random() < white_probability:
            return self.white
        if rng.random() < 0.55:
            return create_textured_material(textures.create_grain_texture(rng, sample_color(rng, 0.4)), period)
        if rng.random() < 0.6:
            return create_textured_material(textures.create_pattern_texture(rng), period)
        return self.sample_print(period)

    def sample_furniture(self) -> Material:
        rng = self.rng
        if rng.random() < 0.55:
            return create_textured_material(textures.create_wood_texture(rng), 1.1, rng.uniform(0.15, 0.6))
        return create_solid_material(sample_color(rng, 0.75), rng.uniform(0.1, 0.7))

    def sample_tiles(self) -> Material:
        rng = self.rng
        return create_textured_material(
            textures.create_tile_texture(rng), rng.uniform(0.9, 2.2), rng.uniform(0.05, 0.4)
        )

    def sample_floor(self) -> Material:
        rng = self.rng
        if rng.random() < 0.45:
            return create_textured_material(textures.create_plank_texture(rng), 2.4, rng.uniform(0.2, 0.6))
        return self.sample_tiles() if rng.random() < 0.65 else self.sample_fabric(0)

    def sample_wall(self) -> Material:
        rng = self.rng
        if rng.random() < 0.75:
            return create_solid_material(sample_color(rng, 0.55) ** rng.uniform(0.3, 1.1) * 0.96, 1)
        return self.sample_tiles() if rng.random() < 0.7 else self.sample_fabric()
