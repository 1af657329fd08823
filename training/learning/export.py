"""Export a checkpoint as the ONNX model that the server runs."""

import argparse
from pathlib import Path

import torch
from torch import Tensor

from learning.network import ChangeNetwork

INPUT_NAMES = ["reference", "check", "overlap"]


class ChangeProbabilityNetwork(ChangeNetwork):
    def forward(self, reference: Tensor, check: Tensor, overlap: Tensor) -> Tensor:
        return super().forward(reference, check, overlap).sigmoid()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("model_path", type=Path)
    arguments = parser.parse_args()

    network = ChangeProbabilityNetwork().eval()
    network.load_state_dict(torch.load(arguments.checkpoint_path)["network"])
    input_axes = {name: {2: "height", 3: "width"} for name in INPUT_NAMES}
    torch.onnx.export(
        network,
        tuple(torch.ones(1, channel_count, 240, 320) for channel_count in (3, 3, 1)),
        arguments.model_path,
        input_names=INPUT_NAMES,
        output_names=["change"],
        dynamic_axes={**input_axes, "change": {2: "output_height", 3: "output_width"}},
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()
