# Makes the JavaScript bundle with Expo's command line, since Metro is configured by Expo.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

# A debug build loads its code from Metro.
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
