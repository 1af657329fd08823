"""Quad-mesh primitives. Units are metres and degrees; Z is up."""

from collections.abc import Callable, Iterable, Sequence
from typing import Any, NamedTuple

import bpy
import numpy as np
from bpy.types import Material
from mathutils import Matrix
from numpy.typing import ArrayLike, NDArray

Array = NDArray[Any]
# A (start, end) pair, or a size centred on the origin.
Span = float | tuple[float, float]


class Part(NamedTuple):
    vertices: Array
    faces: Array
    uv: Array
    material: Material


class Mesh:
    """Immutable list of parts; `+` concatenates and each transform returns a copy."""

    def __init__(self, parts: Iterable[Part] = ()) -> None:
        self.parts = list(parts)

    def __add__(self, other: "Mesh") -> "Mesh":
        return Mesh(self.parts + other.parts)

    def map_vertices(self, function: Callable[[Array], Array]) -> "Mesh":
        return Mesh(part._replace(vertices=function(part.vertices)) for part in self.parts)

    def translate(self, x: float = 0, y: float = 0, z: float = 0) -> "Mesh":
        return self.map_vertices(lambda vertices: vertices + np.array([x, y, z]))

    def scale(self, *factors: float) -> "Mesh":
        return self.map_vertices(lambda vertices: vertices * factors)

    def rotate(self, axis: str, degrees: float) -> "Mesh":
        rotation = np.array(Matrix.Rotation(np.radians(degrees), 3, axis))
        return self.map_vertices(lambda vertices: vertices @ rotation.T)

    def create_data(self) -> bpy.types.Mesh:
        offsets = np.cumsum([0] + [len(part.vertices) for part in self.parts])
        faces = np.concatenate([part.faces + offset for part, offset in zip(self.parts, offsets[:-1], strict=True)])
        loops = faces.ravel().astype(np.int32)
        vertices = np.concatenate([part.vertices for part in self.parts]).astype(np.float32)
        uv = np.concatenate([part.uv for part in self.parts]).astype(np.float32)
        materials = list(dict.fromkeys(part.material for part in self.parts))
        material_indices = [np.full(len(part.faces), materials.index(part.material), np.int32) for part in self.parts]

        data = bpy.data.meshes.new("mesh")
        for material in materials:
            data.materials.append(material)
        data.vertices.add(len(vertices))
        data.vertices.foreach_set("co", vertices.ravel())
        data.loops.add(len(loops))
        data.loops.foreach_set("vertex_index", loops)
        data.polygons.add(len(faces))
        data.polygons.foreach_set("loop_start", np.arange(len(faces), dtype=np.int32) * 4)
        data.polygons.foreach_set("loop_total", np.full(len(faces), 4, np.int32))
        data.polygons.foreach_set("use_smooth", np.ones(len(faces), bool))
        data.polygons.foreach_set("material_index", np.concatenate(material_indices))
        data.uv_layers.new().data.foreach_set("uv", uv[loops].ravel())
        data.update(calc_edges=True)
        # Dense parts are textiles, which have no sharp edges to split.
        data.use_auto_smooth = max(len(part.faces) for part in self.parts) < 500
        data.auto_smooth_angle = np.radians(40)
        return data


def join_meshes(meshes: Iterable[Mesh]) -> Mesh:
    return sum(meshes, Mesh())


def normalize_vectors(vectors: Array) -> Array:
    return vectors / np.maximum(np.linalg.norm(vectors, axis=-1, keepdims=True), 1e-9)


def smooth_path(path: ArrayLike, iteration_count: int) -> Array:
    """Apply Chaikin corner cutting, keeping both end points."""
    points: Array = np.asarray(path, float)
    for _ in range(iteration_count):
        pairs = np.stack([0.75 * points[:-1] + 0.25 * points[1:], 0.25 * points[:-1] + 0.75 * points[1:]], 1)
        points = np.vstack([points[:1], pairs.reshape(-1, points.shape[1]), points[-1:]])
    return points


def create_grid(points: Array, material: Material, uv: Array | None = None, is_closed: bool = False) -> Mesh:
    """Create quads from `points` of shape (rows, columns, 3); `is_closed` joins the last column to the first."""
    indices = np.arange(points.shape[0] * points.shape[1]).reshape(points.shape[:2])
    if is_closed:
        indices = np.hstack([indices, indices[:, :1]])
    faces = np.stack([indices[:-1, :-1], indices[:-1, 1:], indices[1:, 1:], indices[1:, :-1]], -1)
    if uv is None:
        steps = [np.linalg.norm(np.diff(points, axis=axis), axis=2).mean(1 - axis) for axis in (1, 0)]
        uv = np.dstack(np.meshgrid(*(np.r_[0, np.cumsum(step)] for step in steps)))
    return Mesh([Part(points.reshape(-1, 3), faces.reshape(-1, 4), uv.reshape(-1, 2), material)])


def create_box(x_span: Span, y_span: Span, z_span: Span, material: Material, radius: float = 0) -> Mesh:
    """Create a box whose edges are rounded by `radius`."""
    bounds = [sorted(span) if isinstance(span, tuple) else [-span / 2, span / 2] for span in (x_span, y_span, z_span)]
    lower, upper = np.array(bounds, float).T
    radius = min(radius, (upper - lower).min() / 2.3)
    insets = radius * np.array([0, 0.55, 1, 1.1] if radius else [0])
    ticks = [np.r_[low + insets, high - insets[::-1]] for low, high in bounds]
    mesh = Mesh()
    for axis, tangents in enumerate(([1, 2], [0, 2], [0, 1])):
        uv = np.dstack(np.meshgrid(*(ticks[tangent] for tangent in tangents)))
        for bound in (lower, upper):
            points = np.insert(uv, axis, bound[axis], 2)
            core = np.clip(points, lower + radius, upper - radius)
            mesh += create_grid(core + radius * normalize_vectors(points - core), material, uv)
    return mesh


def create_lathe(profile: ArrayLike, material: Material, smoothing: int = 0, exponent: float = 2) -> Mesh:
    """Revolve (radius, z) points around Z; `exponent` > 2 gives a superelliptic section."""
    angles = np.linspace(0, 2 * np.pi, 32, endpoint=False)
    section = (np.abs(np.cos(angles)) ** exponent + np.abs(np.sin(angles)) ** exponent) ** (-1 / exponent)
    ring = np.c_[section * np.cos(angles), section * np.sin(angles), np.ones_like(angles)]
    rings = [ring * (radius, radius, z) for radius, z in smooth_path(profile, smoothing)]
    return create_grid(np.array(rings), material, is_closed=True)


def create_cylinder(radius: float, bottom: float, top: float, material: Material) -> Mesh:
    mesh = create_lathe([(0, bottom), (radius, bottom), (radius, top), (0, top)], material)
    return Mesh(part._replace(uv=part.vertices[:, :2] + part.vertices[:, 2:]) for part in mesh.parts)


def create_sphere(radius: float, material: Material) -> Mesh:
    angles = np.linspace(0, np.pi, 11)
    return create_lathe(radius * np.c_[np.sin(angles), -np.cos(angles)], material)


def create_tube(path: ArrayLike, radius: float, material: Material, smoothing: int = 0) -> Mesh:
    """Sweep a circle along `path`."""
    points = smooth_path(path, smoothing)
    angles = np.linspace(0, 2 * np.pi, 10, endpoint=False)[:, None]
    normal = np.array([0.53, 0.71, 0.13])
    rings = [np.tile(points[0], angles.shape)]
    for point, tangent in zip(points, normalize_vectors(np.gradient(points, axis=0)), strict=True):
        normal = normalize_vectors(normal - tangent * (normal @ tangent))
        rings.append(point + radius * (np.cos(angles) * normal + np.sin(angles) * np.cross(tangent, normal)))
    rings.append(np.tile(points[-1], angles.shape))
    return create_grid(np.array(rings), material, is_closed=True)


def create_transform(position: Sequence[float] = (0, 0, 0), degrees: float = 0, axis: str = "Z") -> Matrix:
    return Matrix.Translation(position) @ Matrix.Rotation(np.radians(degrees), 4, axis)


def get_vertices(data: bpy.types.Mesh, matrix: Matrix) -> Array:
    """Return the vertices of `data`, transformed by `matrix`."""
    vertices = np.empty(len(data.vertices) * 3, np.float32)
    data.vertices.foreach_get("co", vertices)
    return vertices.reshape(-1, 3) @ np.array(matrix.to_3x3()).T + np.array(matrix.translation)
