"""Camera poses: a random view of a room, and the error of a person who repeats it."""

from typing import NamedTuple

from mathutils import Matrix, Vector
from numpy.random import Generator

from rendering.geometry import create_transform, normalize_vectors
from rendering.room import Hit, Room

SENSOR_LONG_EDGE = 34.6
MAX_VIEW_ATTEMPTS = 300
LONG_STEP_PROBABILITY = 0.2
UPWARD_VIEW_PROBABILITY = 0.12


class Camera(NamedTuple):
    matrix: Matrix
    focal_length: float
    resolution: tuple[int, int]
    target_distance: float

    def cast_ray(self, room: Room, x: float, y: float) -> Hit | None:
        """Return the first hit through the image point (`x`, `y`), in 0-1 coordinates from the top left."""
        width, height = self.resolution
        focal_pixels = self.focal_length / SENSOR_LONG_EDGE * max(self.resolution)
        direction = self.matrix.to_3x3() @ Vector(((x - 0.5) * width, (0.5 - y) * height, -focal_pixels))
        return room.cast_ray(self.matrix.translation, direction.normalized())


def is_unobstructed(room: Room, camera: Camera) -> bool:
    hits = (camera.cast_ray(room, x, y) for x in (0, 0.25, 0.5, 0.75, 1) for y in (0.1, 0.5, 0.9))
    return all((hit.location - camera.matrix.translation).length > 0.75 for hit in hits if hit)


def sample_camera(room: Room, target: Vector) -> Camera | None:
    """Return an eye-level camera aimed near `target`, or None if every attempt is obstructed."""
    rng = room.rng
    half_width, half_depth = room.width / 2 - 0.45, room.depth / 2 - 0.45
    min_distance = rng.uniform(1.2, 2.4)
    if rng.random() < UPWARD_VIEW_PROBABILITY:
        target = target + Vector((0, 0, rng.uniform(0.4, 1)))
    for _ in range(MAX_VIEW_ATTEMPTS):
        position = Vector(rng.uniform((-half_width, -half_depth, 1.1), (half_width, half_depth, 1.65)))
        direction = target + Vector(rng.normal(0, (0.2, 0.2, 0.12))) - position
        matrix = Matrix.Translation(position) @ direction.to_track_quat("-Z", "Y").to_matrix().to_4x4()
        resolution = (320, 240) if rng.random() < 0.5 else (240, 320)
        camera = Camera(matrix, rng.triangular(17, 25, 34), resolution, direction.length)
        if min_distance < direction.length < 3.8 and is_unobstructed(room, camera):
            return camera
    return None


def perturb_camera(rng: Generator, camera: Camera) -> Camera:
    """Move the camera, and turn it back towards its target, as a person does who follows the overlay."""
    distance = rng.uniform(0.2, 0.4) if rng.random() < LONG_STEP_PROBABILITY else 0.01 + 0.2 * rng.random() ** 2
    offset = Vector(normalize_vectors(rng.normal(size=3) * (1, 1, 0.5)) * distance)
    direction = camera.matrix.to_3x3() @ Vector((0, 0, -camera.target_distance)) - offset * rng.uniform(0.3, 1)
    rotation = direction.to_track_quat("-Z", "Y").to_matrix().to_4x4()
    matrix = Matrix.Translation(camera.matrix.translation + offset) @ rotation
    for axis, deviation in (("X", 1.5), ("Y", 1.8), ("Z", 1.1)):
        matrix = matrix @ create_transform(degrees=rng.normal(0, deviation), axis=axis)
    return camera._replace(matrix=matrix, focal_length=camera.focal_length * rng.uniform(0.96, 1.04))
