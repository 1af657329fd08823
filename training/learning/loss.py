"""The training objective."""

from torch import Tensor
from torch.nn import functional

DICE_WEIGHT = 0.3
FALSE_PEAK_WEIGHT = 0.02


def compute_loss(logits: Tensor, target: Tensor, weight: Tensor) -> Tensor:
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, target, weight)
    probability = logits.sigmoid()
    dice = 1 - 2 * (weight * probability * target).sum() / ((weight * (probability + target)).sum() + 1)
    # One confident cell flags a clean photo, so each crop's highest response away from any change is penalized.
    is_excluded = (functional.max_pool2d(target, 7, 1, 3) > 0) | (weight == 0)
    false_peak = functional.softplus(logits).masked_fill(is_excluded, 0).amax((1, 2, 3)).mean()
    return cross_entropy + DICE_WEIGHT * dice + FALSE_PEAK_WEIGHT * false_peak
