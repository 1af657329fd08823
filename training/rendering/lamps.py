"""Light fittings."""

from collections.abc import Sequence

from rendering.geometry import create_cylinder, create_lathe, create_sphere, create_transform
from rendering.room import Lamp, Role, Room, create_light
from rendering.sampling import sample_log_uniform
from rendering.shaders import create_lampshade_material


def add_standing_lamp(room: Room, position: Sequence[float], height: float) -> None:
    """Add a table or floor lamp whose bulb is `height` above `position`."""
    rng, shade_material = room.rng, create_lampshade_material()
    radius = rng.uniform(0.12, 0.17) + 0.04 * height
    profile = [(0, 0), (radius * 0.55, 0), (rng.uniform(0.01, 0.11), 0.06), (0.012, 0.22), (0.012, height - 0.08)]
    mesh = create_lathe(profile, room.materials.sample_prop(), 1)
    mesh += create_lathe([(radius, height - 0.11), (radius * rng.uniform(0.6, 1), height + 0.12)], shade_material)
    light = create_light("POINT", create_transform((0, 0, height)), shadow_soft_size=0.04)
    light.parent = room.add_item(mesh, position, Role.REMOVABLE).instance
    room.lamps.append(Lamp(light, 6 + 12 * height, shade_material))


def add_wall_lamp(room: Room, x: float) -> None:
    shade_material, position = create_lampshade_material(), (x, -0.1, room.rng.uniform(1.4, 1.9))
    room.add_item(create_lathe([(0.06, -0.11), (0.06, 0.11)], shade_material), position)
    light = create_light("POINT", room.frame @ create_transform(position), shadow_soft_size=0.03)
    room.lamps.append(Lamp(light, 6, shade_material))


def add_bare_bulb(room: Room, x: float) -> None:
    """Add a bulb or a tube on a wall. It saturates the camera and casts a bright halo on the wall."""
    rng, glass_material = room.rng, create_lampshade_material()
    position = (x, -rng.uniform(0.07, 0.2), room.height - rng.uniform(0.25, 0.9))
    socket = create_cylinder(0.03, position[1], 0, room.materials.sample_solid()).rotate("X", 90)
    bulb = create_sphere(0.045, glass_material).scale(1 if rng.random() < 0.7 else 8, 1, 1)
    room.add_item(socket + bulb, position)
    light = create_light("POINT", room.frame @ create_transform(position), shadow_soft_size=0.03)
    room.lamps.append(Lamp(light, sample_log_uniform(rng, 10, 60), glass_material, emission_strength=25))


def add_ceiling_lamp(room: Room) -> None:
    rng, shade_material = room.rng, create_lampshade_material()
    x, y, z = *rng.uniform(-1, 1, 2), room.height - rng.uniform(0.1, 0.6)
    cord = create_cylinder(0.005, 0, room.height - z, room.materials.metal)
    room.add_item(create_cylinder(0.18, 0, 0.1, shade_material) + cord, (x, y, z))
    light = create_light("AREA", create_transform((x, y, z - 0.02)), size=rng.uniform(0.08, 0.5))
    room.lamps.append(Lamp(light, 24, shade_material))
