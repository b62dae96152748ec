#!/bin/sh
# The extension's build phase: bundles the faces into WidgetScripts/ among its resources.
set -e

. "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi
if [ -z "$NODE_BINARY" ]; then
  echo "error: NODE_BINARY is empty. Set it in ios/.xcode.env.local." >&2
  exit 1
fi

# Xcode's PATH lacks the directory of a version manager's node and npm.
PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$SRCROOT/.."
# Recreating the directory drops stale scripts and updates its timestamp, so Xcode signs it again.
rm -rf "$SCRIPT_OUTPUT_FILE_0"
npm run build:widget -- --output-directory "$SCRIPT_OUTPUT_FILE_0"
