import type { Component } from "../image/find-components";
import { createSubregion, getLocalBounds, type Region } from "../image/region";

const MAX_TILT_DEGREES = 24;
const TILT_STEP_DEGREES = 2;

/** Returns the smallest tilted rectangle around `component`, scaled to frame pixels. */
export function fitRegion(component: Component, scaleX: number, scaleY: number): Region {
  const outline = component.runs.flatMap((run) => [
    { x: run.left * scaleX, y: (run.y + 0.5) * scaleY },
    { x: run.right * scaleX, y: (run.y + 0.5) * scaleY },
  ]);

  function fitAtTilt(degrees: number): Region {
    const axes = { center: { x: 0, y: 0 }, width: 0, height: 0, angle: (degrees * Math.PI) / 180 };
    const region = createSubregion(axes, getLocalBounds(axes, outline));
    return { ...region, height: region.height + scaleY };
  }

  let smallestRegion = fitAtTilt(0);
  for (let degrees = -MAX_TILT_DEGREES; degrees <= MAX_TILT_DEGREES; degrees += TILT_STEP_DEGREES) {
    const region = fitAtTilt(degrees);
    if (region.width * region.height < smallestRegion.width * smallestRegion.height) {
      smallestRegion = region;
    }
  }
  return smallestRegion;
}
