"""The states of one view: harmless variation, which is not labelled, and changes, which are."""

from mathutils import Matrix, Vector

from rendering.camera import Camera
from rendering.geometry import Mesh, create_transform
from rendering.placement import MAX_FLOOR_Z, OFFSCREEN_POSITION, create_resting_matrix, probe_view, sample_prop_matrix
from rendering.room import Item, Role, Room
from rendering.sampling import sample_log_uniform, sample_option

# Maximum harmless (translation per axis in metres, rotation in degrees) from the rest pose.
JITTER_BY_ROLE = {Role.MOVABLE: (0.025, 4), Role.PILLOW: (0.02, 3), Role.PROP: (0.016, 8), Role.REMOVABLE: (0.02, 0)}
UNMADE_BED_PROBABILITY = 0.13
MIN_MOVE_DISTANCE = 0.4


def replace_mesh(item: Item, mesh: Mesh) -> None:
    item.instance.data = mesh.create_data()


class View:
    def __init__(self, room: Room, camera: Camera) -> None:
        self.room, self.rng = room, room.rng
        self.spare_props = room.find_items(Role.PROP)
        for item in self.spare_props:
            item.rest_matrix = Matrix.Translation(OFFSCREEN_POSITION)
        self.visible_items = room.find_items(Role.DUVET)
        self.reset_items()
        self.visible_items, supports = probe_view(room, camera)
        self.support_points = [hit.location for hit in supports if hit.item.role is Role.FIXED]
        self.closed_doors = self.find_visible_items(Role.DOOR)
        self.add_clutter()
        self.support_points += [hit.location for hit in supports if hit.item.role is Role.DUVET]

    def find_visible_items(self, *roles: Role) -> list[Item]:
        return [item for item in self.visible_items if item.role in roles]

    def add_clutter(self) -> None:
        """Make some props part of the clean state, mostly on furniture."""
        for _ in range(round(sample_log_uniform(self.rng, 4, 26))):
            if len(self.support_points) < 10:
                return
            point = max((sample_option(self.rng, self.support_points) for _ in range(2)), key=lambda point: point.z)
            self.support_points = [other for other in self.support_points if (other - point).length > 0.16]
            item = self.spare_props.pop(self.rng.integers(len(self.spare_props)))
            item.rest_matrix = sample_prop_matrix(self.room, item, point)
            self.visible_items.append(item)

    def reset_items(self) -> None:
        """Restore the clean state, with new wrinkles and slightly shifted objects."""
        for item in self.room.items:
            if item.create_mesh and item in self.visible_items:
                replace_mesh(item, item.create_mesh(self.rng))
            distance, degrees = JITTER_BY_ROLE.get(item.role, (0, 0))
            x, y, rotation = self.rng.uniform(-1, 1, 3)
            # Items that cannot rotate hang on a wall and slide along X only.
            offset = (x * distance, y * distance if degrees else 0, 0)
            matrix = item.rest_matrix @ create_transform(offset, rotation * degrees)
            if item.instance.matrix_world != matrix:
                item.instance.matrix_world = matrix

    def apply_changes(self, change_count: int) -> list[Item]:
        """Apply up to `change_count` random changes, sometimes unmake the bed, and return the affected items."""
        changes = [self.add_prop] * 4 + [self.remove_item] * 3 + [self.move_item, self.open_door]
        items = [item for _ in range(change_count) if (item := sample_option(self.rng, changes)())]
        return items + (self.unmake_bed() if self.rng.random() < UNMADE_BED_PROBABILITY else [])

    def add_prop(self) -> Item | None:
        if not self.support_points:
            return None
        item = sample_option(self.rng, self.spare_props)
        item.instance.matrix_world = sample_prop_matrix(self.room, item, sample_option(self.rng, self.support_points))
        return item

    def remove_item(self) -> Item | None:
        furnishings = self.find_visible_items(Role.REMOVABLE, Role.PILLOW, Role.MOVABLE)
        candidates = furnishings if self.rng.random() < 0.65 else self.find_visible_items(Role.PROP)
        if not candidates:
            return None
        item = sample_option(self.rng, candidates)
        item.instance.matrix_world = Matrix.Translation(OFFSCREEN_POSITION)
        return item

    def move_item(self) -> Item | None:
        """Move a piece of furniture across the floor, and sometimes knock it over."""
        if not (candidates := self.find_visible_items(Role.MOVABLE)):
            return None
        item = sample_option(self.rng, candidates)
        floor_points = [point for point in self.support_points if point.z < MAX_FLOOR_Z]
        origin = item.rest_matrix.translation
        if not (points := [point for point in floor_points if MIN_MOVE_DISTANCE < (point - origin).length < 1.5]):
            return None
        tilt = create_transform(degrees=90 if self.rng.random() < 0.3 else 0, axis="Y")
        orientation = create_transform(degrees=self.rng.uniform(0, 360)) @ tilt
        item.instance.matrix_world = create_resting_matrix(item, sample_option(self.rng, points), orientation)
        return item

    def open_door(self) -> Item | None:
        if not self.closed_doors:
            return None
        # A door opens in one state only, because two open states would be labelled as different.
        door = self.closed_doors.pop(self.rng.integers(len(self.closed_doors)))
        rotation = create_transform((0, -0.012, 0), door.hinge_sign * self.rng.uniform(45, 95))
        door.instance.matrix_world = door.rest_matrix @ rotation
        return door

    def unmake_bed(self) -> list[Item]:
        duvets, pillows = self.find_visible_items(Role.DUVET), self.room.find_items(Role.PILLOW)
        if not duvets or not self.room.create_unmade_duvet:
            return []
        replace_mesh(duvets[0], self.room.create_unmade_duvet(self.rng))
        for pillow in pillows:
            offset = Vector(self.rng.uniform((-0.15, -0.45, -0.1), (0.15, -0.1, 0)))
            displacement = create_transform(offset, self.rng.uniform(-40, 40)) @ create_transform(degrees=-52, axis="X")
            pillow.instance.matrix_world = pillow.rest_matrix @ displacement
        return duvets + pillows
