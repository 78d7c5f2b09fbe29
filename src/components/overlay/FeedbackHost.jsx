import { StyleSheet, View } from "react-native";
import { ChoiceSheet } from "@/components/overlay/ChoiceSheet";
import { QuestionDialog } from "@/components/overlay/QuestionDialog";
import { ResultBar } from "@/components/overlay/ResultBar";
import { useFeedbackStore } from "@/hooks/store/useFeedbackStore";

/** Shows questions, choices and results over its children, which are out of reach meanwhile. */
export function FeedbackHost({ children }) {
  const { overlay, result } = useFeedbackStore();
  const isCovered = overlay !== null;
  const Overlay = overlay && (overlay.kind === "question" ? QuestionDialog : ChoiceSheet);
  return (
    <>
      <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlay && <Overlay key={overlay.id} {...overlay.props} close={overlay.close} />}
      {result && <ResultBar key={result.id} text={result.text} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
