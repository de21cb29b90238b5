#!/bin/bash
# Xcode build phase. Fails a release build that has no HTTPS API origin.
if [[ $CONFIGURATION != *Debug* && $FALLNAH_API_ORIGIN != https://* ]]; then
  echo "error: FALLNAH_API_ORIGIN must start with https://, got \"$FALLNAH_API_ORIGIN\". See docs/phone-builds.md." >&2
  exit 1
fi
