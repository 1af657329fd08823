"""Single pieces of furniture. Local frames have the wall at y=0 and the room towards -Y."""

from collections.abc import Sequence
from functools import partial

import numpy as np
from bpy.types import Material

from rendering.catalog import load_model
from rendering.duvet import BED_LENGTH, MATTRESS_TOP, Duvet
from rendering.geometry import create_box, create_cylinder, create_tube, join_meshes
from rendering.room import Role, Room
from rendering.sampling import sample_option
from rendering.textiles import create_folded_towels, create_pillow


def add_table(room: Room, position: Sequence[float], width: float, depth: float, height: float) -> None:
    material = room.materials.sample_furniture()
    top = create_box(width, depth, (height - 0.035, height), material)
    if width < depth * 1.3 and room.rng.random() < 0.6:
        top = create_cylinder(width * 0.58, height - 0.035, height, material)
    leg_material = sample_option(room.rng, [material, room.materials.metal])
    leg = create_tube([(0, 0, 0), (0, 0, height - 0.02)], room.rng.uniform(0.012, 0.03), leg_material)
    legs = join_meshes(leg.translate(x * width, y * depth) for x in (-0.38, 0.38) for y in (-0.38, 0.38))
    room.add_item(top + legs, position)


def add_chair(room: Room, position: Sequence[float], degrees: float) -> None:
    data = load_model(sample_option(room.rng, room.catalog.chairs))
    if data.materials and room.rng.random() < 0.5:
        data.materials[0] = room.materials.sample_solid()
    room.add_mesh_data(data, position, Role.MOVABLE, degrees)


def add_rug(room: Room, y: float, width: float, depth: float) -> None:
    # A random thickness prevents coplanar faces where two rugs overlap.
    mesh = create_box(width, depth, (0, room.rng.uniform(0.006, 0.016)), room.materials.sample_fabric())
    room.add_item(mesh, (0, y, 0), Role.REMOVABLE if width < 1 else Role.FIXED)


def add_cabinet(room: Room, width: float, depth: float, z_span: tuple[float, float], material: Material) -> None:
    """Add a hollow cabinet with filled shelves and hinged doors."""
    rng, (bottom, top) = room.rng, z_span
    interior = sample_option(rng, [material, room.materials.white, room.materials.sample_furniture()])
    door_count = max(1, round(width / rng.uniform(0.4, 0.6)))
    door_width = width / door_count
    door_centers = (np.arange(door_count) + 0.5) * door_width - width / 2
    contents = create_folded_towels(rng, room.materials.sample_solid()).scale(0.8, 0.8, 1)

    body = create_box(width - 0.01, (-0.03, -0.016), z_span, interior)
    body += create_box(width + 0.02, (-depth - 0.02, 0), (top, top + 0.02), sample_option(rng, [material, interior]))
    body += join_meshes(create_box(0.016, (-depth, 0), z_span, material).translate(x * width) for x in (-0.5, 0.5))
    for z in np.arange(bottom, top - 0.2, 0.4).tolist():
        body += create_box(width, (-depth + 0.002, -0.03), (z, z + 0.018), interior)
        body += join_meshes(contents.translate(x, 0.16 - depth, z + 0.018) for x in door_centers if rng.random() < 0.6)
    room.add_item(body)

    door = create_box((0.003, door_width - 0.003), (-0.018, 0), z_span, material)
    if rng.random() < 0.4:
        door += create_box((0.07, door_width - 0.07), (-0.026, 0), (bottom + 0.07, top - 0.07), material)
    handle = create_box(0.012, (-0.05, 0), rng.uniform(0.02, 0.2), room.materials.metal)
    door += handle.translate(door_width - 0.04, 0, (bottom + 2 * top) / 3)
    for index, x in enumerate(door_centers):
        sign = 1 if index % 2 else -1
        room.add_item(door.scale(-sign, 1, 1), (x + sign * door_width / 2, -depth, 0), Role.DOOR).hinge_sign = sign


def add_bed(room: Room, width: float) -> None:
    rng, materials = room.rng, room.materials
    frame_material = sample_option(rng, [materials.sample_fabric, materials.sample_furniture])()
    linen, sheet_material = materials.sample_fabric(0.55), materials.sample_fabric(0.75)
    bed = create_box(width + rng.uniform(0, 0.3), (-0.1, -0.01), (0.1, rng.uniform(0.9, 1.35)), frame_material, 0.03)
    bed += create_box(width + 0.02, (-BED_LENGTH, -0.05), (0.06, 0.32), frame_material, 0.025)
    room.add_item(bed + create_box(width, (-BED_LENGTH, -0.08), (0.31, MATTRESS_TOP - 0.012), sheet_material, 0.05))

    duvet = Duvet(width, linen, sheet_material, materials.sample_fabric(0) if rng.random() < 0.5 else None)
    room.add_textile(duvet.create_made_mesh, (0, 0, 0), Role.DUVET)
    room.create_unmade_duvet = duvet.create_unmade_mesh
    rows = [
        (-0.23, partial(create_pillow, size=(0.72, 0.52, 0.2), tilt=rng.uniform(45, 75), material=linen)),
        (-0.42, partial(create_pillow, size=(0.7, 0.48, 0.2), tilt=56, material=sheet_material)),
        (-0.63, partial(create_pillow, size=(0.46, 0.42, 0.16), tilt=60, material=materials.sample_fabric(0))),
    ]
    for y, create_mesh in rows[: rng.integers(1, 4)]:
        for x in (-width / 4, width / 4) if width > 1.3 else (0,):
            room.add_textile(create_mesh, (x, y, 0.77), Role.PILLOW)
    if rng.random() < 0.7:
        towels = create_folded_towels(rng, materials.sample_fabric(0.6))
        room.add_item(towels, (rng.uniform(-0.3, 0.3), -1.7, 0.63), Role.REMOVABLE, rng.uniform(-20, 20))


def add_sofa(room: Room, seat_count: int) -> None:
    rng, material, width = room.rng, room.materials.sample_fabric(), seat_count * 0.66
    sofa = create_box(width, (-0.9, -0.08), (0.1, 0.3), material, 0.03)
    sofa += create_box(width + 0.1, (-0.22, -0.05), (0.1, 0.76), material, 0.05)
    arm = create_box(0.16, (-0.92, -0.05), (0, rng.uniform(0.5, 0.7)), material, 0.055)
    for x in (np.arange(seat_count) - (seat_count - 1) / 2) * 0.66:
        sofa += create_box(0.655, 0.72, (0.3, 0.45), material, 0.05).translate(x, -0.57)
        back_cushion = partial(create_pillow, size=(0.7, 0.5, 0.23), tilt=77, material=material)
        room.add_textile(back_cushion, (x, -0.3, 0.67), Role.FIXED)
    for side in (-1, 1):
        sofa += arm.translate(side * (width / 2 + 0.08))
        cushion = partial(create_pillow, size=(0.46, 0.46, 0.16), tilt=66, material=room.materials.sample_fabric())
        room.add_textile(cushion, (side * (width / 2 - 0.26), -0.5, 0.655), Role.REMOVABLE)
    room.add_item(sofa)
