// First: phones have no `crypto`, and ids need it.
import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { startCrashReports } from "@/device/crashReports";
import { launchApp } from "@/hooks/store/useLaunchStore";

startCrashReports();
launchApp();
registerRootComponent(App);
