import { useDeferredValue, useMemo, useState } from "react";

import { ScreenHeader } from "../../../components/ScreenHeader";
import { getCity } from "../../../models/City";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { useDesignDraft } from "../hooks/useDesignDraft";
import { usePreviewContext } from "../hooks/usePreviewContext";
import type { CityPreview } from "../services/cityPreviewTime";
import { getCityPreviewMs } from "../services/cityPreviewTime";
import { CityPreviewControls } from "./CityPreviewControls";
import { DesignActions } from "./DesignActions";
import { DesignOptions } from "./DesignOptions";
import { DetailLayout } from "./DetailLayout";
import { FavouriteButton } from "./FavouriteButton";
import { PreviewStage } from "./PreviewStage";
import { RelatedDesigns } from "./RelatedDesigns";
import { UsageSection } from "./UsageSection";

interface DesignDetailProps {
  design: Design;
  surface: Surface;
  recordId?: string;
  onChange(changes: {
    designId?: string;
    surface?: Surface;
    recordId?: string;
  }): void;
}

export function DesignDetail({
  design,
  surface,
  recordId,
  onChange,
}: DesignDetailProps) {
  const liveContext = usePreviewContext();
  const [cityPreview, setCityPreview] = useState<CityPreview>({});
  const [draft, changeDraft] = useDesignDraft(design, surface, liveContext, {
    recordId,
    onRecordCreated: (createdId) => onChange({ recordId: createdId }),
  });
  const city = design.cityId ? getCity(design.cityId) : undefined;
  const getPreviewMs = (preview: CityPreview) =>
    city
      ? getCityPreviewMs(city, preview, liveContext.nowMs)
      : liveContext.nowMs;
  // Deferred, so that the slider stays responsive while a scene is built.
  const nowMs = getPreviewMs(useDeferredValue(cityPreview));
  const context = useMemo(
    () => ({ ...liveContext, draft, nowMs }),
    [liveContext, draft, nowMs],
  );

  return (
    <DetailLayout
      header={
        <ScreenHeader title={design.name}>
          <FavouriteButton designId={design.id} />
        </ScreenHeader>
      }
      renderStage={(size) => (
        <PreviewStage
          design={design}
          surface={surface}
          context={context}
          size={size}
          onChangeSurface={(newSurface) => onChange({ surface: newSurface })}
        />
      )}
      actions={
        <DesignActions design={design} surface={surface} context={context} />
      }
    >
      {city && (
        <CityPreviewControls
          city={city}
          preview={cityPreview}
          previewMs={getPreviewMs(cityPreview)}
          hour24={draft.hour24}
          onChange={setCityPreview}
        />
      )}
      <DesignOptions
        design={design}
        surface={surface}
        context={context}
        onChange={changeDraft}
      />
      <UsageSection designId={design.id} />
      <RelatedDesigns
        design={design}
        context={liveContext}
        onSelect={(designId) => onChange({ designId })}
      />
    </DetailLayout>
  );
}
