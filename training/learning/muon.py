"""The Muon optimizer (Jordan et al., 2024) for convolution kernels; torch.optim.Muon accepts only matrices."""

from collections.abc import Iterable

import torch
from torch import Tensor

MOMENTUM = 0.92
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move all singular values of `matrix` close to 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-12)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon(torch.optim.Optimizer):
    def __init__(self, kernels: Iterable[Tensor], lr: float, weight_decay: float) -> None:
        super().__init__(kernels, {"lr": lr, "weight_decay": weight_decay})

    def step(self) -> None:
        with torch.no_grad():
            for group in self.param_groups:
                for kernel in group["params"]:
                    momentum = self.state[kernel].setdefault("momentum", torch.zeros_like(kernel))
                    momentum.lerp_(kernel.grad, 1 - MOMENTUM)
                    update = orthogonalize_matrix(kernel.grad.lerp(momentum, MOMENTUM).flatten(1))
                    kernel -= group["lr"] * (update.reshape(kernel.shape) + group["weight_decay"] * kernel)
