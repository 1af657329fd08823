"""Camera poses: a random view of a room, and the error of a person who repeats it."""

from typing import NamedTuple

from mathutils import Matrix, Vector
from numpy.random import Generator

from rendering.geometry import create_transform, normalize_vectors
from rendering.room import Hit, Room

SENSOR_LONG_EDGE = 34.6
MAX_VIEW_ATTEMPTS = 300


class Camera(NamedTuple):
    matrix: Matrix
    focal_length: float
    resolution: tuple[int, int]

    def cast_ray(self, room: Room, x: float, y: float) -> Hit | None:
        """Return the first hit through the image point (`x`, `y`), in 0-1 coordinates from the top left."""
        width, height = self.resolution
        focal_pixels = self.focal_length / SENSOR_LONG_EDGE * max(self.resolution)
        direction = self.matrix.to_3x3() @ Vector(((x - 0.5) * width, (0.5 - y) * height, -focal_pixels))
        return room.cast_ray(self.matrix.translation, direction.normalized())


def is_unobstructed(room: Room, camera: Camera) -> bool:
    hits = (camera.cast_ray(room, x, y) for x in (0, 0.25, 0.5, 0.75, 1) for y in (0.1, 0.5, 0.9))
    return all((hit.location - camera.matrix.translation).length > 0.9 for hit in hits if hit)


def sample_camera(room: Room, target: Vector) -> Camera | None:
    """Return an eye-level camera aimed near `target`, or None if every attempt is obstructed."""
    rng = room.rng
    half_width, half_depth = room.width / 2 - 0.45, room.depth / 2 - 0.45
    min_distance = rng.uniform(1.2, 2.2)
    for _ in range(MAX_VIEW_ATTEMPTS):
        position = Vector(rng.uniform((-half_width, -half_depth, 1.2), (half_width, half_depth, 1.65)))
        direction = target + Vector(rng.normal(0, (0.2, 0.2, 0.12))) - position
        matrix = Matrix.Translation(position) @ direction.to_track_quat("-Z", "Y").to_matrix().to_4x4()
        camera = Camera(matrix, rng.triangular(22, 25, 34), (320, 240) if rng.random() < 0.45 else (240, 320))
        if min_distance < direction.length < 3.4 and is_unobstructed(room, camera):
            return camera
    return None


def perturb_camera(rng: Generator, camera: Camera) -> Camera:
    distance = 0.01 + 0.25 * rng.random() ** 2
    offset = normalize_vectors(rng.normal(size=3) * (1, 1, 0.5)) * distance
    matrix = Matrix.Translation(offset) @ camera.matrix
    for axis, deviation in (("X", 1.5), ("Y", 1.8), ("Z", 1.1)):
        matrix = matrix @ create_transform(degrees=rng.normal(0, deviation), axis=axis)
    return Camera(matrix, camera.focal_length * rng.uniform(0.96, 1.04), camera.resolution)
