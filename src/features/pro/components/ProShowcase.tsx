import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import type { Design } from "../../../models/Design";
import { getDesign } from "../../../models/Design";
import { DesignPreview } from "../../gallery/components/DesignPreview";
import type { PreviewContext } from "../../gallery/services/previewInput";

const SHOWCASE_DESIGN_IDS = ["city-sydney", "nixie-ember", "gauge-redline"];
const CENTRE_BOUNDS = { width: 108, height: 108 };
const SIDE_BOUNDS = { width: 70, height: 70 };

interface ProShowcaseProps {
  design?: Design;
  context: PreviewContext;
}

/** Three Pro faces in a row, with `design` in the middle. */
export function ProShowcase({ design, context }: ProShowcaseProps) {
  const others = SHOWCASE_DESIGN_IDS.map(getDesign).filter(
    ({ id }) => id !== design?.id,
  );
  const [centre, left, right] = design ? [design, ...others] : others;
  return (
    <View aria-hidden style={styles.row}>
      {[left, centre, right].map((shown) => (
        <DesignPreview
          key={shown.id}
          design={shown}
          surface={shown.surfaces[0]}
          context={context}
          bounds={shown === centre ? CENTRE_BOUNDS : SIDE_BOUNDS}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
