"""Blender entry point: render the room of one seed.

For each view, the room's directory gets a subdirectory with STATE_COUNT states:
`<state>.png` is the photo, `<state>.index.png` holds each pixel's object index, and `changes.json` lists, per state,
the indices of the objects that differ from the clean room. Any two states of a view form a labelled pair.
"""

import argparse
import json
import sys
import tempfile
from pathlib import Path

import bpy
import cv2
import numpy as np

from rendering.camera import Camera, perturb_camera, sample_camera
from rendering.catalog import Catalog
from rendering.denoiser import Denoiser
from rendering.layout import build_room
from rendering.lighting import Lighting
from rendering.renderer import Renderer
from rendering.room import Room
from rendering.sampling import sample_option
from rendering.stains import add_stain
from rendering.tone_mapping import apply_tone_mapping
from rendering.view import View

VIEW_COUNT = 5
STATE_COUNT = 4
SHARED_LIGHTING_PROBABILITY = 0.35
STAIN_PROBABILITY = 0.25
# Indirect light doubles the render time.
INDIRECT_LIGHT_PROBABILITY = 0.3
FIRST_STAIN_INDEX = 1000
MAX_SEED = 1 << 30


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--furniture-directory", type=Path, required=True)
    parser.add_argument("--denoiser-library", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--seed", type=int, required=True)
    return parser.parse_args(sys.argv[sys.argv.index("--") + 1 :])


def render_view(room: Room, camera: Camera, lighting: Lighting, renderer: Renderer, directory: Path) -> None:
    directory.mkdir(parents=True)
    rng, view = room.rng, View(room, camera)
    shared_lighting_seed = int(rng.integers(MAX_SEED))
    changes_by_state = []
    for state in range(STATE_COUNT):
        seed = int(rng.integers(MAX_SEED))
        view.reset_items()
        changed_indices = [item.instance.pass_index for item in view.apply_changes(int(rng.integers(1, 5)))]
        lighting_seed = shared_lighting_seed if rng.random() < SHARED_LIGHTING_PROBABILITY else seed
        lighting.randomize_lights(np.random.default_rng(lighting_seed))
        passes = renderer.render_passes(perturb_camera(rng, camera), seed)
        if rng.random() < STAIN_PROBABILITY:
            add_stain(rng, passes, FIRST_STAIN_INDEX + state)
            changed_indices.append(FIRST_STAIN_INDEX + state)
        cv2.imwrite(str(directory / f"{state}.png"), apply_tone_mapping(rng, passes.radiance, passes.albedo))
        cv2.imwrite(str(directory / f"{state}.index.png"), passes.object_indices)
        changes_by_state.append(changed_indices)
    (directory / "changes.json").write_text(json.dumps(changes_by_state))


def main() -> None:
    arguments = parse_arguments()
    bpy.ops.wm.read_factory_settings(use_empty=True)
    room = Room(np.random.default_rng(arguments.seed), Catalog(arguments.furniture_directory))
    build_room(room)
    lighting = Lighting(room)
    has_indirect_light = room.rng.random() < INDIRECT_LIGHT_PROBABILITY
    # The first target belongs to the room's main furniture group.
    targets = [room.view_targets[0], *(sample_option(room.rng, room.view_targets) for _ in range(VIEW_COUNT - 1))]

    # The final rename is atomic, so an interrupted run leaves no partial room.
    with tempfile.TemporaryDirectory(dir=arguments.output_directory.parent) as temporary_directory:
        renderer = Renderer(Denoiser(arguments.denoiser_library), Path(temporary_directory), has_indirect_light)
        room_directory = Path(temporary_directory) / "room"
        for view_index, target in enumerate(targets):
            if camera := sample_camera(room, target):
                render_view(room, camera, lighting, renderer, room_directory / str(view_index))
        room_directory.rename(arguments.output_directory / str(arguments.seed))


if __name__ == "__main__":
    main()
