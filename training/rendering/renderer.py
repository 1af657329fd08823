"""Cycles configuration and render passes."""

from pathlib import Path
from typing import NamedTuple

import bpy
import numpy as np

from rendering.camera import SENSOR_LONG_EDGE, Camera
from rendering.denoiser import Denoiser
from rendering.geometry import Array
from rendering.room import link_object

SOCKET_BY_PASS = {"color": "Image", "albedo": "Denoising Albedo", "normal": "Normal", "index": "IndexOB"}
CYCLES_SETTINGS = {
    "samples": 3,
    "use_denoising": False,
    "use_adaptive_sampling": False,
    "use_auto_tile": False,
    "max_bounces": 4,
    "diffuse_bounces": 2,
    "glossy_bounces": 2,
    "caustics_reflective": False,
    "caustics_refractive": False,
    "sample_clamp_indirect": 4,
    "use_fast_gi": True,
    "filter_width": 1.1,
}


class Passes(NamedTuple):
    radiance: Array
    albedo: Array
    normal: Array
    object_indices: Array


class Renderer:
    def __init__(self, denoiser: Denoiser, pass_directory: Path, has_indirect_light: bool) -> None:
        self.denoiser, self.pass_directory = denoiser, pass_directory
        self.scene = scene = bpy.context.scene
        scene.render.engine, scene.render.use_persistent_data = "CYCLES", True
        for name, value in CYCLES_SETTINGS.items():
            setattr(scene.cycles, name, value)
        # Ambient occlusion replaces light transport from this bounce on.
        scene.cycles.ao_bounces_render = 2 if has_indirect_light else 1
        scene.camera = link_object(bpy.data.cameras.new("camera"))
        scene.camera.data.sensor_width = SENSOR_LONG_EDGE
        layer = bpy.context.view_layer
        layer.cycles.denoising_store_passes = layer.use_pass_object_index = layer.use_pass_normal = True
        scene.use_nodes = True
        output = scene.node_tree.nodes.new("CompositorNodeOutputFile")
        output.base_path, output.format.file_format, output.format.exr_codec = str(pass_directory), "OPEN_EXR", "NONE"
        for name, socket_name in SOCKET_BY_PASS.items():
            output.file_slots.new(name)
            scene.node_tree.links.new(scene.node_tree.nodes["Render Layers"].outputs[socket_name], output.inputs[-1])

    def render_passes(self, camera: Camera, seed: int) -> Passes:
        scene = self.scene
        scene.camera.matrix_world, scene.camera.data.lens = camera.matrix, camera.focal_length
        scene.render.resolution_x, scene.render.resolution_y = camera.resolution
        scene.cycles.seed = seed
        bpy.ops.render.render()
        color, albedo, normal, indices = (self.read_pass(name) for name in SOCKET_BY_PASS)
        albedo = albedo.clip(0, 1)
        radiance = self.denoiser.denoise_image(color, albedo, normal)
        return Passes(radiance, albedo, normal, indices[..., 0].round().astype(np.uint16))

    def read_pass(self, name: str) -> Array:
        image = bpy.data.images.load(str(self.pass_directory / f"{name}{self.scene.frame_current:04}.exr"))
        pixels = np.empty((image.size[1], image.size[0], 4), np.float32)
        image.pixels.foreach_get(pixels.ravel())
        bpy.data.images.remove(image)
        return np.ascontiguousarray(pixels[::-1, :, :3])
