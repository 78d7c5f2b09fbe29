// The Expo command line, set to work without internet unless EXPO_OFFLINE=0 says otherwise.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";

require("expo/bin/cli");
