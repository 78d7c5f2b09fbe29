import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Spinner } from "@/components/common/Spinner";

/** A screen whose code is not needed for launch. `preload()` fetches it ahead of its first use. */
export function onDemand(importScreen) {
  let loaded = null;

  async function preload() {
    loaded ??= { Screen: (await importScreen()).default };
    return loaded;
  }

  function OnDemandScreen(props) {
    const [result, setResult] = useState(loaded);
    useEffect(() => {
      if (!result) preload().then(setResult, (error) => setResult({ error }));
    }, [result]);
    if (result?.error) throw result.error;
    return result ? <result.Screen {...props} /> : <Spinner style={styles.spinner} />;
  }

  return Object.assign(OnDemandScreen, { preload: () => preload().catch(() => {}) });
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
