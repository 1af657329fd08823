"""Assembly of a random room or terrace."""

from collections.abc import Callable
from typing import NamedTuple

from rendering import furniture_groups
from rendering.architecture import add_railing, add_wall, add_window_wall
from rendering.catalog import load_model
from rendering.furniture import add_chair, add_table
from rendering.geometry import create_box, create_transform
from rendering.lamps import add_bare_bulb, add_ceiling_lamp
from rendering.placement import OFFSCREEN_POSITION
from rendering.props import PROP_FACTORIES
from rendering.room import Role, Room
from rendering.sampling import sample_option

CATALOG_PROP_COUNT = 18
TERRACE_PROBABILITY = 0.08
BARE_BULB_PROBABILITY = 0.25
FREESTANDING_FURNITURE_PROBABILITY = 0.65


class Group(NamedTuple):
    add_items: Callable[[Room, float], None]
    min_width: float
    max_width: float


BED = Group(furniture_groups.add_bed_group, 2.3, 3.15)
SOFA = Group(furniture_groups.add_sofa_group, 1.7, 2.6)
KITCHEN = Group(furniture_groups.add_kitchen_group, 2.2, 3.2)
VANITY = Group(furniture_groups.add_vanity_group, 1.1, 1.6)
MAIN_GROUPS = (BED, BED, BED, SOFA, SOFA, KITCHEN, VANITY)
SECONDARY_GROUPS = (
    VANITY,
    Group(furniture_groups.add_armchair_group, 1.2, 1.6),
    Group(furniture_groups.add_bath_group, 1.5, 1.8),
    Group(furniture_groups.add_cabinet_group, 0.7, 1.9),
    Group(furniture_groups.add_catalog_group, 0.6, 1.2),
    Group(furniture_groups.add_catalog_group, 1.2, 2.3),
    Group(furniture_groups.add_table_group, 1.1, 1.4),
    Group(furniture_groups.add_table_group, 1.4, 2),
    Group(furniture_groups.add_towel_group, 0.8, 1.1),
)


def furnish_wall(room: Room, length: float, first_group: Group) -> None:
    """Fill a wall with `first_group` at a random position and secondary groups on both sides of it."""
    rng = room.rng
    width = rng.uniform(first_group.min_width, min(first_group.max_width, length))
    start = rng.uniform(0, length - width) - length / 2
    with room.use_frame(create_transform((start + width / 2, 0, 0))):
        first_group.add_items(room, width)
    for left, right in ((-length / 2, start), (start + width, length / 2)):
        if candidates := [group for group in SECONDARY_GROUPS if group.min_width < right - left]:
            with room.use_frame(create_transform(((left + right) / 2, 0, 0))):
                furnish_wall(room, right - left, sample_option(rng, candidates))


def add_window_seating(room: Room) -> None:
    x = room.rng.uniform(-0.6, 0.6)
    add_table(room, (x, -0.6, 0), 0.65, 0.6, room.rng.uniform(0.45, 0.75))
    add_chair(room, (x + 0.75, -0.65, 0), -65)
    room.add_view_target((x, -0.6, 0.75))


def add_freestanding_furniture(room: Room) -> None:
    """Add furniture away from the walls. It is near the camera, so a step shifts it far against the background."""
    rng = room.rng
    position = (rng.uniform(-0.8, 0.8), room.depth / 2 - rng.uniform(2.3, 2.9), 0)
    with room.use_frame(create_transform(position, rng.uniform(0, 360))):
        if rng.random() < 0.5:
            add_table(room, (0, 0, 0), rng.uniform(0.6, 1.2), rng.uniform(0.5, 0.8), rng.uniform(0.45, 0.9))
        else:
            model = sample_option(rng, [model for model in room.catalog.furniture if model.size.max() < 1.3])
            room.add_mesh_data(load_model(model), (0, 0, 0), Role.FIXED)
        for index in range(rng.integers(1, 4)):
            with room.use_frame(create_transform(degrees=100 * index)):
                add_chair(room, (0, rng.uniform(0.55, 0.8), 0), rng.normal(0, 20))
        room.add_view_target((0, 0, 0.6))


def add_props(room: Room) -> None:
    """Add the pool of small objects from which each view takes its clutter and its added items."""
    for create_prop in PROP_FACTORIES * 2:
        room.add_item(create_prop(room.rng, room.materials), OFFSCREEN_POSITION, Role.PROP)
    for _ in range(CATALOG_PROP_COUNT):
        room.add_mesh_data(load_model(sample_option(room.rng, room.catalog.props)), OFFSCREEN_POSITION, Role.PROP)


def build_room(room: Room) -> None:
    rng, materials = room.rng, room.materials
    is_terrace = rng.random() < TERRACE_PROBABILITY
    add_props(room)
    room.add_item(create_box(room.width + 0.3, room.depth + 0.3, (-0.1, 0), materials.sample_floor()))
    if not is_terrace:
        room.add_item(create_box(room.width + 0.3, room.depth + 0.3, (0, 0.1), materials.white), (0, 0, room.height))
    add_ceiling_lamp(room)

    daylight_walls = {sample_option(rng, [1, 3])} | ({2} if is_terrace or rng.random() < 0.15 else set())
    default_material = materials.sample_wall()
    for index, (length, distance) in enumerate([(room.width, room.depth / 2), (room.depth, room.width / 2)] * 2):
        material = default_material if rng.random() < 0.75 else materials.sample_wall()
        with room.use_frame(create_transform(degrees=90 * index) @ create_transform((0, distance, 0))):
            if index in daylight_walls:
                if is_terrace:
                    add_railing(room, length)
                else:
                    add_window_wall(room, length, material)
                add_window_seating(room)
            elif index == 0:
                add_wall(room, length, material)
                furnish_wall(room, length - 0.2, sample_option(rng, MAIN_GROUPS))
            else:
                add_wall(room, length, material)
                furnish_wall(room, length - 1.1, sample_option(rng, SECONDARY_GROUPS))
            if index not in daylight_walls and rng.random() < BARE_BULB_PROBABILITY:
                add_bare_bulb(room, rng.uniform(-0.3, 0.3) * length)
    if rng.random() < FREESTANDING_FURNITURE_PROBABILITY:
        add_freestanding_furniture(room)
