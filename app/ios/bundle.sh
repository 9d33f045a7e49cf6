#!/bin/bash
# Xcode runs this to put the JavaScript and its images into the app.
set -e

source "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$SRCROOT/.."
if [ "$CONFIGURATION" = Debug ]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" --import tsx ../scripts/check-release.ts ios
fi

export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PWD/index.ts"
# In a workspace, `react-native bundle` gives assets the wrong paths.
CLI_PATH=$("$NODE_BINARY" --print "require.resolve('expo/bin/cli')")
export CLI_PATH BUNDLE_COMMAND=export:embed

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
