"""The items and lamps of a room, and the coordinate frame in which new ones are added."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

import bpy
from mathutils import Matrix, Vector
from numpy.random import Generator

from rendering.catalog import Catalog
from rendering.geometry import Mesh, create_transform
from rendering.materials import MaterialSampler

MeshFactory = Callable[[Generator], Mesh]


class Role(Enum):
    """Determines which changes can apply to an item."""

    FIXED = auto()
    REMOVABLE = auto()
    MOVABLE = auto()
    PROP = auto()
    DOOR = auto()
    DUVET = auto()
    PILLOW = auto()


@dataclass(eq=False)
class Item:
    instance: bpy.types.Object
    role: Role
    rest_matrix: Matrix
    # Rebuilds a textile with new wrinkles.
    create_mesh: MeshFactory | None
    # The sign of a door's opening rotation.
    hinge_sign: int = 0


class Lamp(NamedTuple):
    light: bpy.types.Object
    power: float
    shade_material: bpy.types.Material
    emission_strength: float = 1


class Hit(NamedTuple):
    item: Item
    location: Vector
    normal: Vector


def link_object(data: bpy.types.ID) -> bpy.types.Object:
    instance = bpy.data.objects.new(data.name, data)
    bpy.context.scene.collection.objects.link(instance)
    return instance


def create_light(light_type: str, matrix: Matrix, **properties: object) -> bpy.types.Object:
    light = link_object(bpy.data.lights.new("light", light_type))
    light.matrix_world, light.visible_camera = matrix, False
    for name, value in properties.items():
        setattr(light.data, name, value)
    return light


class Room:
    """The origin is the centre of the floor."""

    def __init__(self, rng: Generator, catalog: Catalog) -> None:
        self.rng = rng
        self.catalog = catalog
        self.materials = MaterialSampler(rng, catalog.texture_paths)
        self.width, self.depth, self.height = rng.uniform((3.4, 3.6, 2.4), (5.2, 5.2, 2.9)).tolist()
        self.frame = Matrix.Identity(4)
        self.items: list[Item] = []
        self.lamps: list[Lamp] = []
        self.window_lights: list[bpy.types.Object] = []
        self.view_targets: list[Vector] = []
        self.create_unmade_duvet: MeshFactory | None = None

    @contextmanager
    def use_frame(self, matrix: Matrix) -> Iterator[None]:
        previous, self.frame = self.frame, self.frame @ matrix
        yield
        self.frame = previous

    def add_item(
        self, mesh: Mesh, position: Sequence[float] = (0, 0, 0), role: Role = Role.FIXED, degrees: float = 0
    ) -> Item:
        return self.add_mesh_data(mesh.create_data(), position, role, degrees)

    def add_textile(self, create_mesh: MeshFactory, position: Sequence[float], role: Role) -> None:
        self.add_item(create_mesh(self.rng), position, role).create_mesh = create_mesh

    def add_mesh_data(self, data: bpy.types.Mesh, position: Sequence[float], role: Role, degrees: float = 0) -> Item:
        item = Item(link_object(data), role, self.frame @ create_transform(position, degrees), None)
        self.items.append(item)
        # Object index 0 is the background.
        item.instance.matrix_world, item.instance.pass_index = item.rest_matrix, len(self.items)
        return item

    def add_view_target(self, position: Sequence[float]) -> None:
        self.view_targets.append(self.frame @ Vector(position))

    def find_items(self, *roles: Role) -> list[Item]:
        return [item for item in self.items if item.role in roles]

    def cast_ray(self, origin: Vector, direction: Vector) -> Hit | None:
        depsgraph = bpy.context.evaluated_depsgraph_get()
        is_hit, location, normal, _, instance, _ = bpy.context.scene.ray_cast(depsgraph, origin, direction)
        return Hit(self.items[instance.pass_index - 1], location, normal) if is_hit else None
