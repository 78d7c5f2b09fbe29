import { Linking } from "react-native";

/** Opens the app's page in the system's settings. Gives false where there is none to open. */
export const openSystemSettings = () =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );
