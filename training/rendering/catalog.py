"""Loader for the unpacked furniture libraries of Sweet Home 3D."""

import re
from pathlib import Path
from typing import NamedTuple

import bpy
import numpy as np

from rendering.geometry import Array, create_transform, get_vertices

# Larger models make the import and the ray tracer's acceleration structure slow.
MAX_MODEL_BYTES = 900_000
INDOOR_CATEGORIES = {"Bathroom", "Bedroom", "Kitchen", "Lights", "Living room", "Miscellaneous", "Office"}


class Model(NamedTuple):
    name: str
    path: Path
    size: Array


def read_models(properties_path: Path) -> list[Model]:
    entries: dict[str, dict[str, str]] = {}
    for key, index, value in re.findall(r"^(\w+)#(\d+)=(.*)$", properties_path.read_text("latin1"), re.MULTILINE):
        entries.setdefault(index, {})[key] = value.strip()
    models = []
    for entry in entries.values():
        path = properties_path.parent / entry["model"].lstrip("/")
        is_upright = "modelRotation" not in entry
        if entry["category"] in INDOOR_CATEGORIES and is_upright and path.stat().st_size < MAX_MODEL_BYTES:
            size = np.array([float(entry[key]) for key in ("width", "depth", "height")]) / 100
            models.append(Model(entry["name"], path, size))
    return models


class Catalog:
    def __init__(self, directory: Path) -> None:
        library_paths = sorted(directory.glob("*/PluginFurnitureCatalog.properties"))
        models = [model for path in library_paths for model in read_models(path)]
        self.texture_paths = sorted(directory.rglob("*.jpg"))
        self.props = [model for model in models if 0.1 < model.size.max() < 0.7]
        self.chairs = [model for model in models if re.search("chair|stool|puff", model.name, re.IGNORECASE)]
        self.furniture = [model for model in models if 0.7 <= model.size.max() < 2.3 and model.size[1] < 1.2]


def load_model(model: Model) -> bpy.types.Mesh:
    """Return mesh data that rests on z=0, is centred in XY and faces -Y."""
    bpy.ops.object.select_all(action="DESELECT")
    bpy.ops.wm.obj_import(filepath=str(model.path), validate_meshes=True)
    imported = bpy.context.view_layer.objects.active = bpy.context.selected_objects[0]
    if len(bpy.context.selected_objects) > 1:
        bpy.ops.object.join()
    data = imported.data
    bpy.data.objects.remove(imported)
    vertices = get_vertices(data, create_transform(degrees=90, axis="X"))
    vertices = ((vertices - vertices.min(0)) / (np.ptp(vertices, axis=0) + 1e-9) - (0.5, 0.5, 0)) * model.size
    data.vertices.foreach_set("co", vertices.astype(np.float32).ravel())
    data.update()
    for material in filter(None, data.materials):
        inputs = material.node_tree.nodes["Principled BSDF"].inputs
        for name, value in (("Metallic", 0), ("Specular", 0.3), ("Roughness", 0.4), ("Alpha", 1), ("Transmission", 0)):
            inputs[name].default_value = value
        remove_missing_textures(material)
    return data


def remove_missing_textures(material: bpy.types.Material) -> None:
    """Some models name a texture file that their library lacks, which Cycles would render as magenta."""
    for node in list(material.node_tree.nodes):
        if node.type == "TEX_IMAGE" and not Path(node.image.filepath).exists():
            material.node_tree.nodes.remove(node)
