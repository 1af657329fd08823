"""Random lighting: sun, overcast sky, dusk and night, with any subset of the lamps switched on."""

import bpy
import numpy as np
from mathutils import Matrix
from numpy.random import Generator

from rendering.geometry import Array, create_transform
from rendering.room import Room, create_light
from rendering.sampling import sample_log_uniform, sample_option
from rendering.shaders import add_node, create_image
from rendering.textures import create_exterior_texture

WINDOW_WATTS_PER_SQUARE_METRE = 22


def get_light_color(warmth: float) -> Array:
    """Return white at `warmth` 0, tungsten at 1 and blue sky below 0."""
    color = np.array([1, 0.76, 0.52]) ** warmth
    return color / color.max()


class Lighting:
    def __init__(self, room: Room) -> None:
        """Camera and mirror rays sample the exterior panorama; all other rays sample a uniform ambient colour."""
        self.room = room
        self.sun = create_light("SUN", Matrix.Identity(4))
        world = bpy.context.scene.world = bpy.data.worlds.new("world")
        world.use_nodes, world.cycles.sampling_method, world.light_settings.distance = True, "NONE", 0.7
        tree = world.node_tree
        panorama = add_node(tree, "TexEnvironment", image=create_image(create_exterior_texture(room.rng)))
        self.exterior_node = add_node(tree, "MixRGB", {0: 1, 1: panorama.outputs[0]}, blend_type="MULTIPLY")
        path = add_node(tree, "LightPath").outputs
        is_direct = add_node(tree, "Math", {0: path["Is Camera Ray"], 1: path["Is Singular Ray"]}, operation="MAXIMUM")
        self.ambient_node = add_node(tree, "MixRGB", {0: is_direct.outputs[0], 2: self.exterior_node.outputs[0]})
        tree.links.new(self.ambient_node.outputs[0], tree.nodes["Background"].inputs[0])

    def randomize_lights(self, rng: Generator) -> None:
        daylight = sample_option(rng, [1, 1, 1, 0.8, 0.25, 0, 0])
        sky_color, lamp_color = get_light_color(rng.uniform(-0.55, 0.1)), get_light_color(rng.triangular(-0.4, 1, 1.2))
        are_lamps_on = daylight < 0.5 or rng.random() < 0.3
        self.set_sun(rng, rng.uniform(2.5, 7) if daylight == 1 else 0)
        for light in self.room.window_lights:
            power = WINDOW_WATTS_PER_SQUARE_METRE * light.data.size * light.data.size_y
            set_light(light, power * daylight * rng.uniform(0.6, 1.3), sky_color)
        for lamp in self.room.lamps:
            level = rng.uniform(0.5, 1.4) if are_lamps_on and rng.random() < 0.75 else 0
            set_light(lamp.light, lamp.power * level, lamp_color)
            emission = lamp.shade_material.node_tree.nodes["emission"]
            emission.inputs["Strength"].default_value = lamp.emission_strength * level * sample_log_uniform(rng, 0.6, 3)
        ambient = 0.19 * daylight * np.sqrt(sky_color) + 0.1 * are_lamps_on * lamp_color
        exterior = (1.3 * daylight * sample_log_uniform(rng, 0.8, 3) + 0.02) * rng.uniform(0.8, 1.1, 3)
        self.ambient_node.inputs[1].default_value = (*ambient * rng.triangular(0.2, 1, 1.3), 1)
        self.exterior_node.inputs[2].default_value = (*exterior, 1)

    def set_sun(self, rng: Generator, strength: float) -> None:
        """Aim the sun through a window, or from any direction on a terrace."""
        azimuth = rng.uniform(0, 360)
        if self.room.window_lights:
            x, y, _ = sample_option(rng, self.room.window_lights).matrix_world.translation
            azimuth = np.degrees(np.arctan2(y, x)) + rng.uniform(-60, 60)
        zenith_rotation = create_transform(degrees=rng.uniform(38, 75), axis="Y")
        self.sun.matrix_world = create_transform(degrees=azimuth) @ zenith_rotation
        self.sun.data.angle = sample_log_uniform(rng, 0.01, 0.06)
        set_light(self.sun, strength, get_light_color(rng.uniform(0.1, 0.8)))


def set_light(light: bpy.types.Object, energy: float, color: Array) -> None:
    light.data.energy, light.data.color, light.hide_render = energy, color, energy == 0
