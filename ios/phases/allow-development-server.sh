# Lets a debug build reach Metro and the API over plain HTTP on the local network.
# Only the built copy of Info.plist changes, so a release never has the exception.
set -e
[[ "$CONFIGURATION" = *Debug* ]] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
plutil -replace NSLocalNetworkUsageDescription -string 'Reaches the development server on your computer.' "$plist"
