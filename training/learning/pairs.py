"""The pairs of rendered states. As a script, writes the manifest that the server's `align:images` command reads."""

import argparse
import json
from itertools import combinations
from pathlib import Path
from typing import NamedTuple


class Pair(NamedTuple):
    id: str
    reference_path: Path
    check_path: Path
    map_path: Path
    changed_indices: list[int]


def list_view_directories(data_directory: Path) -> list[Path]:
    return sorted(data_directory.glob("rooms/*/*"))


def list_pairs(data_directory: Path, view_directory: Path) -> list[Pair]:
    changes_by_state = json.loads((view_directory / "changes.json").read_text())
    pairs = []
    for reference_state, check_state in combinations(range(len(changes_by_state)), 2):
        pair_id = f"{view_directory.parent.name}-{view_directory.name}-{reference_state}-{check_state}"
        pairs.append(
            Pair(
                id=pair_id,
                reference_path=view_directory / f"{reference_state}.png",
                check_path=view_directory / f"{check_state}.png",
                map_path=data_directory / "maps" / f"{pair_id}.map",
                changed_indices=changes_by_state[reference_state] + changes_by_state[check_state],
            )
        )
    return pairs


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    data_directory = parser.parse_args().data_directory.resolve()
    records = [
        {"id": pair.id, "reference": str(pair.reference_path), "check": str(pair.check_path)}
        for view_directory in list_view_directories(data_directory)
        for pair in list_pairs(data_directory, view_directory)
    ]
    (data_directory / "manifest.json").write_text(json.dumps({"pairs": records}))


if __name__ == "__main__":
    main()
