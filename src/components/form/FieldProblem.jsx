import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SPACE } from "@/constants/sizes";
import { describeProblem } from "@/rules/errors";

export function FieldProblem({ problem }) {
  if (!problem) return null;
  return (
    <AppText role="alert" kind="tiny" tone="error" style={styles.text}>
      {describeProblem(problem)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: SPACE.tiny },
});
