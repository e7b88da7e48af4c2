import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
const CLOSE_DISTANCE = 110;
const ANIMATION_CONFIG = { duration: 200 };

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the window's centre. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, keeping the window point (`focalX`, `focalY`) in position. */
function scaleAround(
  zoom: Zoom,
  factor: number,
  focalX: number,
  focalY: number,
  viewport: Size,
): Zoom {
  'worklet';
  const offsetX = focalX - viewport.width / 2;
  const offsetY = focalY - viewport.height / 2;
  return {
    scale: zoom.scale * factor,
    x: offsetX + (zoom.x - offsetX) * factor,
    y: offsetY + (zoom.y - offsetY) * factor,
  };
}

/** Returns the nearest zoom at which the image fills or is centred in the window on each axis. */
function constrainZoom(zoom: Zoom, aspectRatio: number, viewport: Size): Zoom {
  'worklet';
  const scale = Math.max(zoom.scale, 1);
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(width - viewport.width, 0) / 2;
  const maxY = Math.max(width / aspectRatio - viewport.height, 0) / 2;
  return { scale, x: clamp(zoom.x, -maxX, maxX), y: clamp(zoom.y, -maxY, maxY) };
}

interface ZoomGesture {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoom: SharedValue<Zoom>;
}

/** Pinch, double tap and pan for a full-window image. A vertical drag at scale 1 closes it. */
export function useZoomGesture(aspectRatio: number, onClose: () => void): ZoomGesture {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const zoom = useSharedValue(INITIAL_ZOOM);
  const hasPinched = useSharedValue(false);

  useEffect(() => zoom.set(INITIAL_ZOOM), [zoom, width, height]);

  function animateTo(target: Zoom): void {
    'worklet';
    zoom.set(withTiming({ ...constrainZoom(target, aspectRatio, viewport) }, ANIMATION_CONFIG));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const factor = Math.min(scaleChange, MAX_SCALE / zoom.get().scale);
      hasPinched.set(true);
      zoom.set(scaleAround(zoom.get(), factor, focalX, focalY, viewport));
    },
    onDeactivate: () => animateTo(zoom.get()),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => hasPinched.set(false),
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: scale > 1 ? x + changeX : x, y: y + changeY });
    },
    onDeactivate: () => {
      const { scale, y } = zoom.get();
      if (scale <= 1 && !hasPinched.get() && Math.abs(y) > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        animateTo(zoom.get());
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      animateTo(
        isZoomed ? INITIAL_ZOOM : scaleAround(INITIAL_ZOOM, DOUBLE_TAP_SCALE, x, y, viewport),
      );
    },
  });

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoom };
}
