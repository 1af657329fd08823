"""Small objects of random shape. Each mesh rests on z=0 and is centred on the Z axis."""

import numpy as np
from numpy.random import Generator

from rendering.geometry import (
    Array,
    Mesh,
    create_box,
    create_cylinder,
    create_grid,
    create_lathe,
    create_sphere,
    create_tube,
    join_meshes,
)
from rendering.materials import MaterialSampler
from rendering.sampling import sample_log_uniform, sample_option, sample_waves
from rendering.shaders import create_solid_material
from rendering.textiles import create_folded_towels, create_laundry


def crumple_mesh(rng: Generator, mesh: Mesh, amplitude: float, wavelength: float) -> Mesh:
    def displace_vertices(vertices: Array) -> Array:
        x, y, z = vertices.T
        offsets = [np.abs(sample_waves(rng, x + 0.8 * z, y - 0.7 * z, wavelength)) - 0.8 for _ in range(3)]
        return np.maximum(vertices + amplitude * np.stack(offsets, 1), (-np.inf, -np.inf, 0.001))

    return mesh.map_vertices(displace_vertices)


def create_container(rng: Generator, materials: MaterialSampler) -> Mesh:
    """Create a cup, bowl, pot, bucket or bin."""
    radius = sample_log_uniform(rng, 0.045, 0.16)
    height, material = radius * rng.uniform(0.4, 2.8), materials.sample_prop()
    base, middle = radius * rng.uniform(0.5, 1), radius * rng.uniform(0.85, 1.2)
    profile = [(0, 0), (base, 0), (middle, height / 2), (radius, height), (radius * 0.9, height), (0, height * 0.2)]
    mesh = create_lathe(profile, material, 1, sample_option(rng, [2, 2, 2, 6]))
    if rng.random() < 0.4:
        handle = np.array([(0.9, 0, 0.8), (1.7, 0, 0.85), (1.7, 0, 0.3), (0.8, 0, 0.25)]) * (radius, 1, height)
        mesh += create_tube(handle, 0.007, material, 2)
    return mesh


def create_bottle(rng: Generator, materials: MaterialSampler) -> Mesh:
    radius, height = rng.uniform(0.028, 0.055), rng.uniform(0.15, 0.32)
    profile = np.array([(0, 0), (1, 0), (1, 0.1), (1, 0.55), (1, 0.7), (0.35, 0.8), (0.35, 0.95)]) * (radius, height)
    label = create_cylinder(radius + 0.001, 0.2 * height, 0.5 * height, materials.sample_prop())
    cap = create_cylinder(radius * 0.45, 0.9 * height, height, materials.sample_solid())
    return create_lathe(profile, materials.sample_solid(), 1) + label + cap


def create_box_stack(rng: Generator, materials: MaterialSampler) -> Mesh:
    """Create books, papers or cartons."""
    width, depth, height = rng.uniform(0.12, 0.36), rng.uniform(0.08, 0.3), sample_log_uniform(rng, 0.01, 0.12)
    return join_meshes(
        create_box(width, depth, (index * height, (index + 1) * height), materials.sample_prop())
        .scale(0.92**index, 0.92**index, 1)
        .rotate("Z", rng.normal(0, 8))
        for index in range(rng.integers(1, 4))
    )


def create_flat_item(rng: Generator, materials: MaterialSampler) -> Mesh:
    """Create a phone, a remote control, a wallet or a thin book."""
    material = materials.screen if rng.random() < 0.35 else materials.sample_prop()
    return create_box(rng.uniform(0.18, 0.3), rng.uniform(0.06, 0.2), (0, rng.uniform(0.015, 0.04)), material, 0.005)


def create_bag(rng: Generator, materials: MaterialSampler) -> Mesh:
    neck_radius = sample_option(rng, [0.02, 0.2])
    profile = [(0, 0), (0.2, 0), (0.24, 0.16), (0.19, 0.34), (neck_radius, 0.42), (neck_radius + 0.04, 0.5)]
    bag = create_lathe(profile, materials.sample_prop(), 2, rng.uniform(2, 5))
    bag = crumple_mesh(rng, crumple_mesh(rng, bag, rng.uniform(0.005, 0.03), 0.3), 0.006, 0.08)
    return bag.scale(*rng.uniform(0.4, 1, 3))


def create_rubbish(rng: Generator, materials: MaterialSampler) -> Mesh:
    mesh = create_cylinder(0.033, 0, 0.12, materials.sample_prop()).rotate("Y", 90).translate(-0.06, 0, 0.033)
    for _ in range(rng.integers(2, 6)):
        material = materials.white if rng.random() < 0.5 else materials.sample_prop()
        piece = create_sphere(0.04, material).scale(*rng.uniform(0.7, 1.8, 2), 1).translate(z=0.03)
        mesh += crumple_mesh(rng, piece, 0.012, 0.06).translate(rng.uniform(0.08, 0.2)).rotate("Z", rng.uniform(0, 360))
    return mesh


def create_plant(rng: Generator, materials: MaterialSampler) -> Mesh:
    leaf_material = create_solid_material(rng.uniform((0.15, 0.3, 0.1), (0.4, 0.55, 0.35)), 0.4)
    u, v = np.meshgrid(np.linspace(-1, 1, 3), np.linspace(0, 1, 6))
    x = u * rng.uniform(0.12, 0.35) * (np.sin(np.pi * v).clip(0) ** 0.65 + 0.01)
    leaf = create_grid(np.dstack([x, v, 0.3 * np.abs(x) - 0.3 * v**2]) * rng.uniform(0.05, 0.11), leaf_material)
    pot_profile = [(0, 0), (0.05, 0), (0.07, 0.08), (rng.uniform(0.02, 0.07), 0.15), (0, 0.14)]
    mesh = create_lathe(pot_profile, materials.sample_solid(), 1)
    progress = np.linspace(0, 1, 10)
    for _ in range(rng.integers(3, 7)):
        path = np.c_[rng.uniform(0.04, 0.15) * progress**1.8, 0 * progress, 0.1 + rng.uniform(0.25, 0.42) * progress]
        branch = create_tube(path[::3], 0.0025, leaf_material) + join_meshes(
            leaf.rotate("X", rng.uniform(5, 60)).rotate("Z", index * 137).translate(*point)
            for index, point in enumerate(path[2:])
        )
        mesh += branch.rotate("Z", rng.uniform(0, 360))
    return mesh


def create_clothes(rng: Generator, materials: MaterialSampler) -> Mesh:
    return join_meshes(
        create_laundry(rng, materials.sample_fabric(0.3)).rotate("Z", 70 * index).translate(z=0.02 * index)
        for index in range(rng.integers(1, 3))
    )


def create_towel_stack(rng: Generator, materials: MaterialSampler) -> Mesh:
    return create_folded_towels(rng, materials.sample_fabric(0.5))


PROP_FACTORIES = (
    create_bag,
    create_bottle,
    create_box_stack,
    create_clothes,
    create_container,
    create_flat_item,
    create_plant,
    create_rubbish,
    create_towel_stack,
)
