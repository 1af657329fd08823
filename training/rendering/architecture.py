"""Walls and what is mounted on them. Local frames have the wall at y=0 and the room towards -Y."""

from functools import partial

import numpy as np
from bpy.types import Material

from rendering.geometry import create_box, create_lathe, create_transform, create_tube, join_meshes
from rendering.room import Role, Room, create_light
from rendering.sampling import sample_option
from rendering.textiles import create_curtain

WALL_SPAN = (0, 0.18)


def add_wall(room: Room, length: float, material: Material) -> None:
    skirting = create_box(length, (-0.014, 0.01), (0, 0.1), room.materials.white)
    room.add_item(create_box(length + 0.3, WALL_SPAN, (0, room.height), material) + skirting)


def add_window_wall(room: Room, length: float, material: Material) -> None:
    rng = room.rng
    width, sill, head = rng.uniform(1, 2.5), rng.uniform(0.15, 1.15), room.height - rng.uniform(0.25, 0.45)
    wall = create_box(width, WALL_SPAN, (0, sill), material)
    wall += create_box(width, WALL_SPAN, (head, room.height), material)
    for side in (-1, 1):
        wall += create_box((side * width / 2, side * (length / 2 + 0.15)), WALL_SPAN, (0, room.height), material)
    frame_material = room.materials.white if rng.random() < 0.6 else room.materials.sample_furniture()
    for x in np.linspace(-width / 2, width / 2, rng.integers(2, 6)):
        wall += create_box(0.05, (0.09, 0.15), (sill, head), frame_material).translate(x)
    for z in np.linspace(sill, head, sample_option(rng, [2, 2, 3, 5])):
        wall += create_box(width, (0.092, 0.148), 0.06, frame_material).translate(z=z)
    if rng.random() < 0.2:
        pitch = rng.uniform(0.035, 0.08)
        slat = create_box(width, pitch * 0.9, 0.002, frame_material).rotate("X", rng.uniform(10, 60))
        wall += join_meshes(slat.translate(0, 0.04, z) for z in np.arange(sill, head, pitch).tolist())
    room.add_item(wall)
    matrix = room.frame @ create_transform((0, 0.2, (sill + head) / 2), -90, "X")
    room.window_lights.append(create_light("AREA", matrix, shape="RECTANGLE", size=width, size_y=head - sill))
    if rng.random() < 0.65:
        add_curtains(room, width)


def add_curtains(room: Room, window_width: float) -> None:
    top, half = room.height - 0.16, window_width / 2 + 0.45
    room.add_item(create_tube([(-half, -0.11, top), (half, -0.11, top)], 0.012, room.materials.metal))
    width, material = room.rng.uniform(0.45, 0.9), room.materials.sample_fabric()
    for side in (-1, 1):
        create_mesh = partial(create_curtain, width=width, height=top - 0.03, material=material)
        room.add_textile(create_mesh, (side * window_width / 2, -0.11, 0), Role.FIXED)


def add_railing(room: Room, length: float) -> None:
    material = room.materials.sample_furniture()
    bar = create_box(0.016, 0.016, (0, 1.03), material)
    positions = np.arange(-length / 2, length / 2, room.rng.uniform(0.09, 0.16)).tolist()
    room.add_item(join_meshes(bar.translate(x) for x in positions) + create_box(length, 0.07, (1.02, 1.06), material))


def add_picture(room: Room, x: float, z: float) -> None:
    width, height = room.rng.uniform((0.25, 0.25), (1, 0.75))
    frame = create_box(width + 0.04, (-0.02, 0), height + 0.04, room.materials.sample_furniture())
    mount = create_box(width, (-0.022, 0), height, room.materials.white)
    artwork = create_box(width * 0.8, (-0.024, 0), height * 0.8, room.materials.sample_print(width))
    room.add_item(frame + mount + artwork, (x, 0, z), Role.REMOVABLE)


def add_mirror(room: Room, z: float) -> None:
    width, height = room.rng.uniform(0.55, 1, 2)
    exponent = sample_option(room.rng, [2, 30])
    for margin, depth, material in ((0.04, 0.025, room.materials.metal), (0, 0.028, room.materials.mirror)):
        disc = create_lathe([(0.5, 0), (0.5, depth), (0, depth)], material, 0, exponent)
        room.add_item(disc.scale(width + margin, height + margin, 1).rotate("X", 90), (0, 0, z))


def add_wall_decoration(room: Room, z: float) -> None:
    """Add a picture, a mirror, a television, shelves or a slatted panel at height `z`."""
    kind = sample_option(room.rng, ["picture", "picture", "picture", "mirror", "television", "shelves", "slats"])
    width = room.rng.uniform(0.7, 1.3)
    if kind == "picture":
        add_picture(room, room.rng.uniform(-0.3, 0.3), z)
    elif kind == "mirror":
        add_mirror(room, z)
    elif kind == "television":
        room.add_item(create_box(width, (-0.08, -0.03), width * 0.57, room.materials.screen), (0, 0, z))
    elif kind == "shelves":
        shelf = create_box(width, (-0.28, 0), 0.03, room.materials.sample_furniture())
        room.add_item(shelf + shelf.translate(z=0.38), (0, 0, z - 0.3))
    else:
        slat = create_box(0.032, (-0.03, 0), (0, z + 0.5), room.materials.sample_furniture())
        room.add_item(join_meshes(slat.translate(x) for x in np.arange(-width / 2, width / 2, 0.055).tolist()))
