# Stops the build, with the reason, when content or settings are missing.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [[ "$CONFIGURATION" != *Debug* ]]; then
  flags=(--release)
fi
"$NODE_BINARY" "$SRCROOT/../scripts/checkPhoneBuild.js" "${flags[@]}"
