#!/bin/sh
# An Xcode build phase that completes the built app's Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

cd "$SRCROOT/.."
maps_api_key=$("$NODE_BINARY" --print "require('./scripts/buildSettings').readBuildSetting('GOOGLE_MAPS_API_KEY')")
plutil -replace GoogleMapsApiKey -string "$maps_api_key" "$info_plist"

# Metro and the emulators use HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string "Connects to Metro and the Firebase emulators." "$info_plist"
fi
