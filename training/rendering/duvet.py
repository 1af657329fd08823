"""Made and unmade duvets. The headboard is at y=0 and the bed extends along -Y."""

from dataclasses import dataclass

import numpy as np
from bpy.types import Material
from numpy.random import Generator

from rendering.geometry import Array, Mesh, create_grid, normalize_vectors
from rendering.sampling import sample_folds, sample_waves, sample_wrinkles
from rendering.textiles import get_hem_profile, get_normals

BED_LENGTH = 2.1
MATTRESS_TOP = 0.56


@dataclass(frozen=True)
class Duvet:
    bed_width: float
    material: Material
    sheet_material: Material
    runner_material: Material | None

    def create_made_mesh(self, rng: Generator) -> Mesh:
        x, y = self.get_coordinates()
        skew, (offset_x, offset_y) = rng.normal(0, 0.009), rng.uniform(-0.02, 0.02, 2)
        points = self.drape_points(rng, x + skew * (y + 1.4) + offset_x, y - skew * x + offset_y)
        normals = get_normals(points)
        loft = 0.004 * sample_waves(rng, x, y, 0.55) + 0.3 * sample_wrinkles(rng, x, y, 25, 0.3, 0.03)
        creases = rng.uniform(0.25, 0.6) * sample_wrinkles(rng, x, y, 110, 0.14, 0.014)
        points += normals * ((0.055 + loft + creases) * get_hem_profile(x, y, 0.05) - 0.025)[..., None]
        rows = slice(rng.integers(80, 83), None)
        turndown = points[rows] + normals[rows] * 0.04 * get_hem_profile(x[rows], y[rows], 0.05)[..., None]
        return self.create_layers(rng, points) + create_grid(turndown, self.material)

    def create_unmade_mesh(self, rng: Generator) -> Mesh:
        """Fold the duvet back along a random line, crumple it, and crumple the sheet below it."""
        x, y = self.get_coordinates()
        angle = rng.uniform(-1, 1)
        distance = x * np.sin(angle) + (y + rng.uniform(0.7, 1.35)) * np.cos(angle)
        folded_length = np.logaddexp(0, 25 * (distance + 0.07 * sample_waves(rng, x, y, 1.5))) / 25
        displacement = rng.uniform(0.8, 1.9) * folded_length
        folded_x = x - displacement * np.sin(angle) + 0.07 * sample_waves(rng, x, y, 1.3) + rng.uniform(-0.15, 0.15)
        folded_y = y - displacement * np.cos(angle) + 0.07 * sample_waves(rng, x, y, 1.3)
        points = self.drape_points(rng, folded_x, folded_y)
        points[..., 2] += 0.08 * np.tanh(12 * folded_length)
        # A displacement that depends only on the folded coordinates preserves the order of overlapping layers.
        for height, wavelength in ((0.12, 1.0), (0.06, 0.6), (0.025, 0.35)):
            points[..., 2] += height * rng.uniform(0.5, 1.3) * sample_folds(rng, folded_x, folded_y, wavelength)
        points += get_normals(points) * 0.5 * sample_wrinkles(rng, x, y, 120, 0.16, 0.02)[..., None]

        x, y = np.meshgrid(np.linspace(-0.48, 0.48, 60) * self.bed_width, np.linspace(0.04 - BED_LENGTH, -0.12, 70))
        heights = 0.018 + 0.02 * sample_folds(rng, x, y, 0.36) + 0.01 * sample_folds(rng, x, y, 0.28)
        sheet = np.dstack([x, y, MATTRESS_TOP - 0.016 + heights * get_hem_profile(x, y, 0.08)])
        return self.create_layers(rng, points) + create_grid(sheet, self.sheet_material)

    def create_layers(self, rng: Generator, points: Array) -> Mesh:
        mesh = create_grid(points, self.material)
        if self.runner_material:
            start_row = rng.integers(24, 27)
            runner = (points + 0.012 * get_normals(points))[start_row : start_row + 28]
            mesh += create_grid(runner, self.runner_material)
        return mesh

    def get_coordinates(self) -> tuple[Array, Array]:
        half_width = self.bed_width / 2 + 0.34
        x, y = np.meshgrid(np.linspace(-half_width, half_width, 110), np.linspace(-BED_LENGTH - 0.32, -0.6, 100))
        return x, y

    def drape_points(self, rng: Generator, x: Array, y: Array) -> Array:
        """Map flat coordinates onto the mattress and down its sides."""
        radius, half_width, flat = 0.1, self.bed_width / 2 - 0.06, np.dstack([x, y])
        core = np.clip(flat, (-half_width, 0.06 - BED_LENGTH), (half_width, 0))
        distance, direction = np.linalg.norm(flat - core, 2.6, axis=2), normalize_vectors(flat - core)
        angle, overhang = np.minimum(distance / radius, np.pi / 2), np.maximum(distance - radius * np.pi / 2, 0)
        perimeter, corner_weight = core + 0.3 * direction, np.abs(2 * direction.prod(2))
        waves = sample_waves(rng, perimeter[..., 0], perimeter[..., 1], 0.3)
        flare = 0.1 + 0.16 * corner_weight + (0.05 + 0.06 * corner_weight) * waves
        horizontal = core + direction * (radius * np.sin(angle) + overhang * flare)[..., None]
        return np.dstack([horizontal, np.maximum(MATTRESS_TOP + 0.03 - radius * (1 - np.cos(angle)) - overhang, 0.02)])
