// In a browser the stack takes a covered screen out of the layout. A list there then measures its
// rows as empty, draws far too many and loses its place. So covered screens stay, made invisible.
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

function Coverable({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const COVERING_OPTIONS = { presentation: "transparentModal" };
export const coverableLayout = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: "hidden" },
});
