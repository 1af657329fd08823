"""Placement of objects on the horizontal surfaces that a camera sees."""

import numpy as np
from mathutils import Matrix, Vector

from rendering.camera import Camera
from rendering.geometry import create_transform, get_vertices
from rendering.room import Hit, Item, Role, Room

# Absent items are moved here instead of hidden, which keeps their geometry in the cache of Cycles.
OFFSCREEN_POSITION = (0, 0, -30)
PROBE_COUNT = 800
MAX_FLOOR_Z = 0.1


def get_support_probability(hit: Hit, camera: Camera) -> float:
    """Return the sampling weight of a point; near points, beds and the floor receive most rays, so they weigh less."""
    offset = hit.location - camera.matrix.translation
    if hit.item.role not in (Role.FIXED, Role.DUVET) or abs(hit.normal.z) < 0.9 or offset.z > 0:
        return 0
    is_large_surface = hit.item.role is Role.DUVET or hit.location.z < MAX_FLOOR_Z
    return min(1, (offset.length / 2.5) ** 3) * (0.35 if is_large_surface else 1)


def probe_view(room: Room, camera: Camera) -> tuple[list[Item], list[Hit]]:
    """Return the visible items, and visible points on which an object can rest."""
    hits = [hit for x, y in room.rng.random((PROBE_COUNT, 2)) if (hit := camera.cast_ray(room, x, y))]
    supports = [hit for hit in hits if room.rng.random() < get_support_probability(hit, camera)]
    return list(dict.fromkeys(hit.item for hit in hits)), supports


def create_resting_matrix(item: Item, point: Vector, orientation: Matrix) -> Matrix:
    """Return the transform that gives `item` the `orientation` and puts its lowest vertex at the height of `point`."""
    lowest_z = get_vertices(item.instance.data, orientation)[:, 2].min()
    return Matrix.Translation(point - Vector((0, 0, lowest_z - 0.002))) @ orientation


def sample_prop_matrix(room: Room, item: Item, point: Vector) -> Matrix:
    """Return a random pose and size for a prop at `point`; props on the floor are larger."""
    rng = room.rng
    size = np.ptp(np.array(item.instance.bound_box), axis=0).max()
    size_range = (0.14, 0.6) if point.z < MAX_FLOOR_Z else (0.1, 0.36)
    scale = np.clip(size * rng.uniform(0.45, 1.2), *size_range) / size
    tilt = create_transform(degrees=90 if rng.random() < 0.1 else 0, axis="Y")
    orientation = create_transform(degrees=rng.uniform(0, 360)) @ tilt @ Matrix.Scale(scale, 4)
    return create_resting_matrix(item, point, orientation)
