import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { CarouselRef } from "react-native-reanimated-carousel";
import { Carousel } from "react-native-reanimated-carousel";

import { spacing } from "../../../app/spacing";
import type { Size } from "../../../faces/scene";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { SURFACE_SIZES } from "../../../models/Surface";
import type { PreviewContext } from "../services/previewInput";
import { DesignPreview } from "./DesignPreview";

/** Lets a small face fill more of a large stage while it still reads as small. */
const MAX_SCALE = 1.35;
const LOCK_BACKDROP_SIZE = { width: 250, height: 170 };
const SWIPE_THRESHOLD = 12;
/** A flick carries on for this long, so a short one turns a page and a slow drag past halfway does too. */
const SNAP_MOMENTUM_SECONDS = 0.15;

interface SizeCarouselProps {
  design: Design;
  surface: Surface;
  context: PreviewContext;
  size: Size;
  onChangeSurface(surface: Surface): void;
}

function getFaceBounds(surface: Surface, stage: Size): Size {
  const natural =
    surface === "lock" ? LOCK_BACKDROP_SIZE : SURFACE_SIZES[surface];
  return {
    width: Math.min(stage.width - 2 * spacing.page, natural.width * MAX_SCALE),
    height: Math.min(
      stage.height - 2 * spacing.page,
      natural.height * MAX_SCALE,
    ),
  };
}

export function SizeCarousel({
  design,
  surface,
  context,
  size,
  onChangeSurface,
}: SizeCarouselProps) {
  const carouselRef = useRef<CarouselRef>(null);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const { clockOffsetMs } = useMinuteClock();
  const currentIndex = design.surfaces.indexOf(surface);

  // The page that the carousel is on or is scrolling to.
  const targetIndexRef = useRef(currentIndex);

  useEffect(() => {
    if (targetIndexRef.current !== currentIndex) {
      targetIndexRef.current = currentIndex;
      carouselRef.current?.scrollTo({
        index: currentIndex,
        animated: !isMotionReduced,
      });
    }
  }, [currentIndex, isMotionReduced]);

  return (
    <Carousel
      ref={carouselRef}
      data={design.surfaces}
      defaultIndex={currentIndex}
      loop={false}
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM_SECONDS}
      itemSize={size.width}
      style={size}
      onConfigurePanGesture={(gesture) =>
        gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
      }
      onSnapToItem={(index) => {
        targetIndexRef.current = index;
        onChangeSurface(design.surfaces[index]);
      }}
      renderItem={({ item, index }) => (
        // Fabric would flatten the current page, and so reparent its canvas on each swipe.
        <View
          collapsable={false}
          aria-hidden={item !== surface}
          style={styles.page}
        >
          {Math.abs(index - currentIndex) <= 1 && (
            <DesignPreview
              design={design}
              surface={item}
              context={context}
              bounds={getFaceBounds(item, size)}
              motion={{
                isRunning: isVisible && item === surface,
                clockOffsetMs,
              }}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
});
