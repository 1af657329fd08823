#!/usr/bin/env bash
# Renders rooms, aligns their pairs, trains the network and replaces the server's model. Every stage resumes.
set -euo pipefail
cd "$(dirname "$0")"

readonly ROOM_COUNT=160
readonly STEP_COUNT=14500
# Part of the recipe: each training process adds its crops to the batch.
readonly TRAINING_PROCESS_COUNT=3
readonly DATA_DIRECTORY="$PWD/data"
readonly DENOISER_LIBRARY="${CONDA_PREFIX:?activate the environment of environment.yml}/lib/libOpenImageDenoise.so"
export OMP_NUM_THREADS=1 OPENBLAS_NUM_THREADS=1 PYTHONPATH="$PWD"

mkdir -p "$DATA_DIRECTORY/rooms"
for library in BlendSwap-CC-0 BlendSwap-CC-BY KatorLegaz Scopia; do
  python -m zipfile --extract "/usr/share/sweethome3d/furniture/$library.sh3f" "$DATA_DIRECTORY/furniture/$library"
done

# Blender finds its Python through PATH, so the conda environment is removed from it.
for seed in $(seq "$ROOM_COUNT"); do
  [[ -d "$DATA_DIRECTORY/rooms/$seed" ]] || echo "$seed"
done | PATH=/usr/bin xargs --no-run-if-empty --max-args 1 --max-procs "$(env -u OMP_NUM_THREADS nproc)" \
  blender --background --threads 1 --python-use-system-env --python-exit-code 1 --python rendering/render_room.py -- \
  --furniture-directory "$DATA_DIRECTORY/furniture" --denoiser-library "$DENOISER_LIBRARY" \
  --output-directory "$DATA_DIRECTORY/rooms" --seed >"$DATA_DIRECTORY/render.log"

python -m learning.pairs "$DATA_DIRECTORY"
npm run --silent align:images --prefix ../server -- "$DATA_DIRECTORY/manifest.json" "$DATA_DIRECTORY/maps"

torchrun --standalone --nproc-per-node "$TRAINING_PROCESS_COUNT" \
  --module learning.train "$DATA_DIRECTORY" "$DATA_DIRECTORY/checkpoint.pt" "$STEP_COUNT"
python -m learning.export "$DATA_DIRECTORY/checkpoint.pt" ../server/src/comparison/change-model.onnx
