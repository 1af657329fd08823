"""Cycles shader node graphs."""

from collections.abc import Mapping

import bpy
import numpy as np
from bpy.types import Image, Material, Node, NodeTree

from rendering.geometry import Array


def create_image(pixels: Array) -> Image:
    height, width = pixels.shape[:2]
    image = bpy.data.images.new("texture", width, height)
    image.pixels.foreach_set(np.dstack([np.clip(pixels, 0, 1), np.ones((height, width))]).astype(np.float32).ravel())
    return image


def add_node(
    tree: NodeTree, node_type: str, inputs: Mapping[str | int, object] | None = None, **properties: object
) -> Node:
    """Add a shader node; each value of `inputs` is either a constant or an output socket."""
    node = tree.nodes.new(f"ShaderNode{node_type}")
    for name, value in properties.items():
        setattr(node, name, value)
    for key, value in (inputs or {}).items():
        if isinstance(value, bpy.types.NodeSocket):
            tree.links.new(value, node.inputs[key])
        else:
            node.inputs[key].default_value = value
    return node


def create_empty_material() -> Material:
    material = bpy.data.materials.new("material")
    material.use_nodes = True
    material.node_tree.nodes.clear()
    material.cycles.sample_as_light = False
    return material


def add_surface(tree: NodeTree, color: object, roughness: float, metallic: float = 0) -> None:
    """Connect a BSDF to the output; `roughness` >= 0.8 selects the cheaper diffuse-only model."""
    if roughness >= 0.8:
        bsdf = add_node(tree, "BsdfDiffuse", {"Color": color})
    else:
        bsdf = add_node(tree, "BsdfPrincipled", {"Base Color": color, "Roughness": roughness, "Metallic": metallic})
    add_node(tree, "OutputMaterial", {0: bsdf.outputs[0]})


def create_solid_material(srgb_color: Array, roughness: float, metallic: float = 0) -> Material:
    material = create_empty_material()
    add_surface(material.node_tree, (*srgb_color**2.2, 1), roughness, metallic)
    return material


def create_textured_material(pixels: Array, period: float, roughness: float = 1) -> Material:
    """Return a material that repeats `pixels` every `period` metres."""
    material = create_empty_material()
    tree = material.node_tree
    mapping = add_node(tree, "Mapping", {0: add_node(tree, "TexCoord").outputs["UV"], "Scale": [1 / period] * 3})
    texture = add_node(tree, "TexImage", {0: mapping.outputs[0]}, image=create_image(pixels))
    add_surface(tree, texture.outputs[0], roughness)
    return material


def create_lampshade_material() -> Material:
    """Return an emissive shade that transmits part of each shadow ray, a low-variance translucency model."""
    material = create_empty_material()
    tree = material.node_tree
    facing = add_node(tree, "LayerWeight", {0: 0.5}).outputs["Facing"]
    color = add_node(tree, "MixRGB", {0: facing, 1: (1, 0.75, 0.48, 1), 2: (0.4, 0.22, 0.1, 1)})
    emission = add_node(tree, "Emission", {0: color.outputs[0], 1: 0.0}, name="emission")
    diffuse = add_node(tree, "BsdfDiffuse", {0: (0.76, 0.71, 0.62, 1)})
    surface = add_node(tree, "AddShader", {0: diffuse.outputs[0], 1: emission.outputs[0]})
    transmission = add_node(tree, "BsdfTransparent", {0: (0.34, 0.29, 0.22, 1)})
    is_shadow_ray = add_node(tree, "LightPath").outputs["Is Shadow Ray"]
    shader = add_node(tree, "MixShader", {0: is_shadow_ray, 1: surface.outputs[0], 2: transmission.outputs[0]})
    add_node(tree, "OutputMaterial", {0: shader.outputs[0]})
    return material
