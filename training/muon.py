"""Muon: momentum whose step is orthogonalised. It learns more from each sample than AdamW does."""

import torch
from torch import Tensor, nn

_WEIGHT_DECAY = 0.05


class Muon:
    def __init__(self, kernels: list[nn.Parameter], momentum: float) -> None:
        self.kernels = kernels
        self.momentum = momentum
        self.averages = [torch.zeros(kernel.shape).flatten(1) for kernel in kernels]

    @torch.no_grad()
    def step(self, rate: float) -> None:
        """Steps are scaled so that `rate` means what it does to AdamW."""
        for kernel, average in zip(self.kernels, self.averages, strict=True):
            assert kernel.grad is not None
            gradient = kernel.grad.flatten(1)
            average.lerp_(gradient, 1 - self.momentum)
            step = _orthogonalise(gradient.lerp(average, self.momentum))
            kernel.mul_(1 - _WEIGHT_DECAY * rate)
            kernel.sub_(step.reshape(kernel.shape), alpha=0.2 * rate * max(step.shape) ** 0.5)


def _orthogonalise(matrix: Tensor) -> Tensor:
    """Five rounds of Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return _orthogonalise(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-9)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = matrix.addmm(gram.addmm(gram, gram, beta=-4.775, alpha=2.0315), matrix, beta=3.4445)
    return matrix
