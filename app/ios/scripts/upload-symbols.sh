#!/bin/bash
set -e
source "$SRCROOT/scripts/environment.sh"

/bin/bash "$(package_folder @sentry/react-native)/scripts/sentry-xcode-debug-files.sh"
