#!/usr/bin/env bash
# Trains the handwriting network and writes the app's model. Options are passed to train.py.
set -euo pipefail
cd "$(dirname "$0")/.."

: "${INK_DIR:?Set INK_DIR to the folder that holds train/chars.jsonl.gz.}"
work=${WORK_DIR:-$(mktemp -d)}
workers=${WORKERS:-2}
node=(node --max-old-space-size=4096 --max-semi-space-size=64 -r @swc-node/register)

mkdir -p "$work" assets/model
"${node[@]}" -p "JSON.stringify(require('./training/strips.ts').SHAPE)" >"$work/shape.json"

export TF_ENABLE_ONEDNN_OPTS=1 TF_NUM_INTRAOP_THREADS=1 TF_NUM_INTEROP_THREADS=1
seq "$workers" | xargs -P "$workers" -I {} \
  python -u training/train.py --workers "$workers" --seed "$RANDOM{}" "$@" "$work" \
  -- "${node[@]}" training/feed.ts "$INK_DIR"

python training/export.py "$work" assets/model/ink.tflite
"${node[@]}" training/language/build.ts
echo "Wrote assets/model/ink.tflite. To train it further, set WORK_DIR=$work"
