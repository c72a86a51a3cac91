name: jot-and-tittle
channels:
  - conda-forge
dependencies:
  - python=3.12
  - tensorflow-cpu=2.19
  - keras=3.15
  - mypy
  - ruff
