import { StyleSheet, View } from "react-native";
import { ChoiceSheet } from "@/components/overlay/ChoiceSheet";
import { QuestionDialog } from "@/components/overlay/QuestionDialog";
import { ResultBar } from "@/components/overlay/ResultBar";
import { SIZE } from "@/constants/sizes";
import { useFeedbackStore } from "@/hooks/store/useFeedbackStore";

/** Shows questions, choices and results over its children, which are out of reach meanwhile. */
export function FeedbackHost({ children }) {
  const { overlay, result } = useFeedbackStore();
  const isCovered = overlay !== null;
  const Overlay = overlay && (overlay.kind === "question" ? QuestionDialog : ChoiceSheet);
  return (
    <>
      <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.column}>
        {children}
        {result && <ResultBar key={result.id} text={result.text} />}
      </View>
      {overlay && <Overlay key={overlay.id} {...overlay.props} close={overlay.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A phone's width, also in a wide window.
  column: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
});
