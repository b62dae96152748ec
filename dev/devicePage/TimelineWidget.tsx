import { useMemo } from "react";

import { MINUTE_MS, SECOND_MS } from "../../src/core/time/constants";
import { padTwoDigits } from "../../src/core/time/formatting";
import { createTimeline } from "../../src/faces/createTimeline";
import type { Rect, Size } from "../../src/faces/scene";
import type {
  TimelineLayer,
  TimelinePlacement,
} from "../../src/faces/timeline";
import { parseSnapshot } from "../../src/models/parseSnapshot";
import type { Surface } from "../../src/models/Surface";
import { SURFACE_SIZES } from "../../src/models/Surface";
import { toDataUri } from "../../src/rendering/encodeImage";
import { useRenderer } from "../../src/rendering/RendererContext";

const RELOAD_INTERVAL_MS = 60 * MINUTE_MS;

interface TimelineWidgetProps {
  surface: Surface;
  size?: Size;
  snapshotJson: string | null;
  timeZone: string;
  nowMs: number;
}

function toBoxStyle({ x, y, width, height }: Rect) {
  return { left: x, top: y, width, height };
}

function PlacedLayer({
  placement,
  layer,
}: {
  placement: TimelinePlacement;
  layer: TimelineLayer;
}) {
  const renderer = useRenderer();
  const uri = useMemo(
    () => toDataUri(renderer.encodeLayer(layer)),
    [renderer, layer],
  );
  const { frame, clip, rotation, opacity, blendMode } = placement;
  return (
    <div
      style={{
        inset: 0,
        opacity,
        mixBlendMode: blendMode === "plus" ? "plus-lighter" : blendMode,
        clipPath:
          clip &&
          `xywh(${clip.x}px ${clip.y}px ${clip.width}px ${clip.height}px)`,
      }}
    >
      <img
        alt=""
        src={uri}
        style={{
          ...toBoxStyle(frame),
          rotate: rotation && `${rotation.degrees}deg`,
          transformOrigin:
            rotation &&
            `${rotation.pivot.x - frame.x}px ${rotation.pivot.y - frame.y}px`,
        }}
      />
    </div>
  );
}

/** Stacks a timeline's images as the native widgets do, and builds a new timeline each hour. */
export function TimelineWidget({
  surface,
  size = SURFACE_SIZES[surface],
  snapshotJson,
  timeZone,
  nowMs,
}: TimelineWidgetProps) {
  const startMs = nowMs - (nowMs % RELOAD_INTERVAL_MS);
  const timeline = useMemo(
    () =>
      createTimeline(parseSnapshot(snapshotJson), {
        surface,
        size,
        startMs,
        timeZone,
        displayScale: devicePixelRatio,
      }),
    [snapshotJson, surface, size, startMs, timeZone],
  );
  const { accessibilityLabel, placements, seconds } =
    timeline.entries[Math.floor((nowMs - startMs) / MINUTE_MS)];

  return (
    <a
      href={timeline.url.replace("mantel://", "/")}
      target="mantel"
      aria-label={accessibilityLabel}
      data-surface={surface}
      data-design-id={timeline.designId}
      className="widget"
      style={size}
    >
      {placements.map((placement, index) => (
        <PlacedLayer
          key={index}
          placement={placement}
          layer={timeline.layers[placement.layerIndex]}
        />
      ))}
      {seconds && (
        <span
          className="seconds"
          style={{
            ...toBoxStyle(seconds.frame),
            color: seconds.colour,
            fontFamily: `"${seconds.font}"`,
            fontSize: seconds.size,
          }}
        >
          <span>
            {padTwoDigits(Math.floor((nowMs % MINUTE_MS) / SECOND_MS))}
          </span>
        </span>
      )}
    </a>
  );
}
