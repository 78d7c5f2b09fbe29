import { useCallback } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { PageScroll } from "@/components/common/PageScroll";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { FormContext } from "@/hooks/form/formController";

/** A form's screen. It ends above the keyboard, with `footer` docked there. */
export function FormFrame({ form, title, action, onScrollView, footer, children }) {
  const setFrame = useCallback((frame) => form.setScroll({ frame }), [form]);
  const setView = useCallback(
    (view) => {
      form.setScroll({ view });
      onScrollView?.(view);
    },
    [form, onScrollView],
  );
  return (
    <FormContext value={form}>
      {/* On Android too: edge to edge, its window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenFrame title={title} action={action}>
          <View
            ref={setFrame}
            collapsable={false}
            onLayout={form.revealFocused}
            style={styles.fill}
          >
            <PageScroll
              ref={setView}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) =>
                form.setScroll({ offset: nativeEvent.contentOffset.y })
              }
              onContentSizeChange={form.revealFocused}
            >
              {children}
            </PageScroll>
          </View>
          {footer}
        </ScreenFrame>
      </KeyboardAvoidingView>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
