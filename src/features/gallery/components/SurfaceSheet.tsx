import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isProAtom } from "../../../atoms/entitlementAtoms";
import { snapshotAtom } from "../../../atoms/snapshotAtom";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { ChoiceRow } from "../../../components/ChoiceRow";
import { ListSection } from "../../../components/ListSection";
import { Sheet } from "../../../components/Sheet";
import type { Design } from "../../../models/Design";
import { getDesign } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { isSurfaceLocked } from "../../../models/SurfaceAssignment";
import { needsSample } from "../services/previewInput";
import { SurfaceGlyph } from "./SurfaceGlyph";

interface SurfaceSheetProps {
  design: Design;
  surfaces: Surface[];
  isPending: boolean;
  onChange(surfaces: Surface[]): void;
  onConfirm(): void;
  onClose(): void;
}

export function SurfaceSheet({
  design,
  surfaces,
  isPending,
  onChange,
  onConfirm,
  onClose,
}: SurfaceSheetProps) {
  const { t } = useTranslation(["gallery", "common"]);
  const isPro = useAtomValue(isProAtom);
  const snapshot = useAtomValue(snapshotAtom);
  const isLocked = (surface: Surface) =>
    isSurfaceLocked(design, surface, isPro);

  function toggleSurface(surface: Surface) {
    onChange(
      surfaces.includes(surface)
        ? surfaces.filter((other) => other !== surface)
        : [...surfaces, surface],
    );
  }

  return (
    <Sheet
      title={t("use.title")}
      footer={
        <Button
          label={t("use.confirm", { name: design.name })}
          variant="filled"
          icon={surfaces.some(isLocked) ? "lock-outline" : undefined}
          isDisabled={surfaces.length === 0}
          isPending={isPending}
          onPress={onConfirm}
        />
      }
      onClose={onClose}
    >
      {needsSample(design, snapshot) && (
        <Banner icon="information-outline" message={t("use.sampleWarning")} />
      )}
      <ListSection>
        {snapshot.assignments
          .filter(({ surface }) => design.surfaces.includes(surface))
          .map(({ surface, designId }) => (
            <ChoiceRow
              key={surface}
              role="checkbox"
              picture={<SurfaceGlyph surface={surface} tone="accent" />}
              title={t(`common:surfaces.${surface}`)}
              value={isLocked(surface) ? t("use.needsPro") : undefined}
              description={t("use.current", { name: getDesign(designId).name })}
              isChecked={surfaces.includes(surface)}
              onPress={() => toggleSurface(surface)}
            />
          ))}
      </ListSection>
    </Sheet>
  );
}
