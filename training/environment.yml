name: roomtrue-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - mypy=1.20
  - numpy=2.5
  - onnx=1.21
  - opencv=4.13
  - openimagedenoise=2.5
  - pytorch-cpu=2.10
  - ruff=0.16
