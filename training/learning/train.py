"""Train the network on the CPU, resuming from the checkpoint if it exists. Start it with torchrun."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, distributed
from torch.nn.parallel import DistributedDataParallel
from torch.optim import AdamW, Optimizer

from learning.loss import compute_loss
from learning.muon import Muon
from learning.network import ChangeNetwork
from learning.pairs import Pair, list_pairs, list_view_directories
from learning.samples import create_sample

SEED = 0
# (crop size, crops per process). Small crops give more varied batches; large ones show whole beds.
BATCH_SHAPES = ((128, 8), (160, 5), (224, 3))
WARMUP_STEP_COUNT = 50
DECAY_FRACTION = 0.7
# Small batches have noisy statistics, so the last steps normalize as inference does.
FROZEN_BATCH_NORM_FRACTION = 0.25
CHECKPOINT_INTERVAL = 100


def load_aligned_pairs(data_directory: Path) -> list[Pair]:
    """Return this process's shard. An empty map file marks a pair that the aligner refused."""
    directories = list_view_directories(data_directory)[distributed.get_rank() :: distributed.get_world_size()]
    pairs = [pair for directory in directories for pair in list_pairs(data_directory, directory)]
    return [pair for pair in pairs if pair.map_path.stat().st_size > 0]


def create_batch(rng: Generator, pairs: list[Pair], crop_size: int, crop_count: int) -> list[Tensor]:
    samples = [create_sample(rng, pairs[index], crop_size) for index in rng.integers(len(pairs), size=crop_count)]
    return [torch.from_numpy(np.stack(arrays)).permute(0, 3, 1, 2) for arrays in zip(*samples, strict=True)]


def create_optimizers(network: ChangeNetwork) -> list[Optimizer]:
    def is_hidden_kernel(parameter: Tensor) -> bool:
        return parameter.ndim == 4 and len(parameter) > 1

    kernels = [parameter for parameter in network.parameters() if is_hidden_kernel(parameter)]
    others = [parameter for parameter in network.parameters() if not is_hidden_kernel(parameter)]
    return [Muon(kernels, lr=0.012, weight_decay=0.03), AdamW(others, lr=0.004, weight_decay=0, fused=True)]


def set_learning_rates(optimizers: list[Optimizer], step: int, step_count: int) -> None:
    factor = min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_FRACTION)
    for optimizer in optimizers:
        optimizer.param_groups[0]["lr"] = factor * optimizer.defaults["lr"]


def load_checkpoint(path: Path, network: ChangeNetwork, optimizers: list[Optimizer]) -> int:
    """Restore `network` and `optimizers`, and return the number of completed steps."""
    checkpoint = torch.load(path)
    network.load_state_dict(checkpoint["network"])
    for optimizer, state in zip(optimizers, checkpoint["optimizers"], strict=True):
        optimizer.load_state_dict(state)
    return checkpoint["step"]


def save_checkpoint(path: Path, network: ChangeNetwork, optimizers: list[Optimizer], step: int) -> None:
    states = [optimizer.state_dict() for optimizer in optimizers]
    temporary_path = path.with_suffix(".tmp")
    torch.save({"network": network.state_dict(), "optimizers": states, "step": step}, temporary_path)
    temporary_path.replace(path)


def train_network(pairs: list[Pair], checkpoint_path: Path, step_count: int) -> None:
    network = ChangeNetwork().to(memory_format=torch.channels_last)
    optimizers = create_optimizers(network)
    first_step = load_checkpoint(checkpoint_path, network, optimizers) if checkpoint_path.exists() else 0
    parallel_network = DistributedDataParallel(network, broadcast_buffers=False)
    losses = []
    for step in range(first_step, step_count):
        network.train(step < (1 - FROZEN_BATCH_NORM_FRACTION) * step_count)
        rng = np.random.default_rng([SEED, step, distributed.get_rank()])
        reference, check, overlap, target, weight = create_batch(rng, pairs, *BATCH_SHAPES[step % len(BATCH_SHAPES)])
        loss = compute_loss(parallel_network(reference, check, overlap), target, weight)
        network.zero_grad()
        loss.backward()
        set_learning_rates(optimizers, step, step_count)
        for optimizer in optimizers:
            optimizer.step()
        losses.append(loss.item())
        if distributed.get_rank() == 0 and ((step + 1) % CHECKPOINT_INTERVAL == 0 or step + 1 == step_count):
            save_checkpoint(checkpoint_path, network, optimizers, step + 1)
            print(f"step={step + 1} loss={np.mean(losses[-CHECKPOINT_INTERVAL:]):.4f}", flush=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("step_count", type=int)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    # Attention weights underflow to denormal numbers, which are many times slower on the CPU.
    torch.set_flush_denormal(True)
    torch.manual_seed(SEED)
    distributed.init_process_group("gloo")
    train_network(load_aligned_pairs(arguments.data_directory), arguments.checkpoint_path, arguments.step_count)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
