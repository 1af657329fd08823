"""Groups of furniture that stand against a wall. Each is centred on x=0 and is about `width` wide."""

from functools import partial

from rendering.architecture import add_mirror, add_picture, add_wall_decoration
from rendering.catalog import load_model
from rendering.furniture import add_bed, add_cabinet, add_chair, add_rug, add_sofa, add_table
from rendering.geometry import Mesh, create_box, create_lathe, create_transform, create_tube
from rendering.lamps import add_standing_lamp, add_wall_lamp
from rendering.props import create_plant
from rendering.room import Role, Room
from rendering.sampling import sample_option
from rendering.textiles import create_hanging_towel


def create_basin(room: Room) -> Mesh:
    profile = [(0, 0), (0.13, 0), (0.175, 0.04), (0.185, 0.13), (0.172, 0.13), (0.16, 0.05), (0, 0.02)]
    tap = create_tube([(0, 0.21, 0), (0, 0.21, 0.2), (0, 0.08, 0.2), (0, 0.08, 0.16)], 0.011, room.materials.metal, 1)
    return create_lathe(profile, room.materials.ceramic, 1, room.rng.uniform(2, 6)).scale(1.25, 0.95, 1) + tap


def add_bed_group(room: Room, width: float) -> None:
    bed_width = width - 1.3
    add_bed(room, bed_width)
    for x in (-bed_width / 2 - 0.45, bed_width / 2 + 0.45):
        with room.use_frame(create_transform((x, 0, 0))):
            if room.rng.random() < 0.5:
                add_cabinet(room, 0.48, 0.42, (0.1, 0.52), room.materials.sample_furniture())
            else:
                add_table(room, (0, -0.28, 0), 0.46, 0.44, 0.54)
            add_standing_lamp(room, (0, -0.2, 0.54), room.rng.uniform(0.3, 0.45))
    add_picture(room, room.rng.uniform(-0.4, 0.4), 1.8)
    if room.rng.random() < 0.5:
        add_rug(room, -1.8, width - 0.3, 1.8)
    room.add_view_target((0, -1.1, 0.72))
    room.add_view_target((0, -0.8, 0.75))


def add_sofa_group(room: Room, width: float) -> None:
    add_sofa(room, int((width - 0.3) / 0.66))
    add_wall_decoration(room, 1.6)
    if room.rng.random() < 0.6:
        add_rug(room, -1.5, width, 1.6)
    add_table(room, (0, -1.55, 0), room.rng.uniform(0.55, 1.1), 0.55, 0.4)
    room.add_view_target((0, -0.8, 0.7))


def add_table_group(room: Room, width: float) -> None:
    rng = room.rng
    depth = rng.uniform(0.5, 0.95)
    add_table(room, (0, -0.1 - depth / 2, 0), width - 0.4, depth, 0.75)
    add_chair(room, (rng.uniform(-0.2, 0.2), -depth - 0.25, 0), 180 + rng.normal(0, 20))
    if rng.random() < 0.4:
        add_chair(room, (width / 2, -0.5, 0), -90)
    add_wall_decoration(room, 1.45)
    room.add_view_target((0, -0.5, 0.75))


def add_cabinet_group(room: Room, width: float) -> None:
    top = sample_option(room.rng, [0.55, 0.8, 1.0, 2.1])
    add_cabinet(room, width - 0.1, room.rng.uniform(0.38, 0.55), (0.08, top), room.materials.sample_furniture())
    if top < 1.1:
        add_wall_decoration(room, top + 0.6)
    room.add_view_target((0, -0.4, 0.8))


def add_kitchen_group(room: Room, width: float) -> None:
    materials = room.materials
    add_cabinet(room, width - 0.6, 0.57, (0.1, 0.85), materials.sample_furniture())
    add_cabinet(room, width * room.rng.uniform(0.4, 0.8), 0.33, (1.5, 2.2), materials.sample_furniture())
    fittings = create_box(width - 0.56, (-0.62, 0), (0.871, 0.905), materials.sample_furniture())
    fittings += create_box(width, (-0.012, 0), (0.9, 1.5), materials.sample_tiles())
    fittings += create_box((-0.7, -0.15), (-0.55, -0.1), (0.9, 0.912), materials.screen)
    appliance_span = (0, sample_option(room.rng, [0.88, 1.8]))
    fittings += create_box(0.55, (-0.62, 0), appliance_span, materials.metal, 0.02).translate(width / 2)
    room.add_item(fittings + create_basin(room).translate(0.4, -0.3, 0.85))
    room.add_view_target((0, -0.4, 1.0))


def add_vanity_group(room: Room, width: float) -> None:
    add_cabinet(room, width - 0.2, 0.48, (0.3, 0.79), room.materials.sample_furniture())
    room.add_item(create_basin(room), (0, -0.28, 0.81))
    room.add_item(create_box(width, (-0.016, 0), (0, room.height), room.materials.sample_tiles()))
    add_mirror(room, 1.55)
    add_wall_lamp(room, 0.58)
    add_rug(room, -0.9, 0.8, 0.5)
    room.add_view_target((0, -0.3, 0.9))


def add_bath_group(room: Room, width: float) -> None:
    room.add_item(create_basin(room).scale(width * 2, 2.1, 4.4), (0, -0.48, 0))
    room.add_item(create_box(width, (-0.016, 0), (0, room.height), room.materials.sample_tiles()))
    room.add_view_target((0, -0.5, 0.7))


def add_towel_group(room: Room, width: float) -> None:
    z, half = room.rng.uniform(1.1, 1.5), width / 2 - 0.05
    rail = [(-half, 0, z), (-half, -0.085, z), (half, -0.085, z), (half, 0, z)]
    room.add_item(create_tube(rail, 0.01, room.materials.metal))
    length, material = room.rng.uniform(0.35, 0.7), room.materials.sample_fabric(0.5)
    for x in (-half / 2, half / 2):
        create_mesh = partial(create_hanging_towel, width=half * 0.82, length=length, material=material)
        room.add_textile(create_mesh, (x, -0.085, z), Role.REMOVABLE)
    room.add_view_target((0, -0.3, 0.8))


def add_armchair_group(room: Room, width: float) -> None:
    add_chair(room, (0, -0.7, 0), room.rng.uniform(-50, 50))
    add_standing_lamp(room, (width / 2 - 0.15, -0.3, 0), room.rng.uniform(1.2, 1.55))
    plant = create_plant(room.rng, room.materials).scale(room.rng.uniform(1.8, 3))
    room.add_item(plant, (0.15 - width / 2, -0.35, 0), Role.MOVABLE)
    room.add_view_target((0, -0.5, 0.75))


def add_catalog_group(room: Room, width: float) -> None:
    model = sample_option(room.rng, [model for model in room.catalog.furniture if model.size[0] < width])
    role = Role.MOVABLE if model.size.prod() < 0.2 else Role.FIXED
    room.add_mesh_data(load_model(model), (0, -0.03 - model.size[1] / 2, 0), role)
    if model.size[2] < 1.2:
        add_wall_decoration(room, 1.6)
    room.add_view_target((0, -0.4, 0.8))
