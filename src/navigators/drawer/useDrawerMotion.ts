import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../theme';

/** Wider than Android's own back gesture area, which takes the outermost points. */
const EDGE_WIDTH = 40;
const ACTIVATION_OFFSET = 12;
/** How far ahead a released drag is projected to decide where the drawer settles. */
const PROJECTION_SECONDS = 0.2;

/** The state and gestures of a drawer that slides in from the left edge. */
export function useDrawerMotion(width: number, isSwipeEnabled: boolean) {
  // `moving` is a drag from the edge or the closing animation.
  const [phase, setPhase] = useState<'closed' | 'moving' | 'open'>('closed');
  /** 0 is closed and 1 is open. */
  const progress = useSharedValue(0);

  const open = useCallback(() => {
    Keyboard.dismiss();
    setPhase('open');
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  const close = useCallback(() => {
    // The drawer may have been opened again by the time this runs.
    const finishClosing = () =>
      setPhase((current) => (current === 'open' ? current : 'closed'));
    setPhase('moving');
    progress.set(
      withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(finishClosing);
      }),
    );
  }, [progress]);

  const finishDrag = (velocityX: number) => {
    'worklet';
    const projected = progress.get() + (velocityX * PROJECTION_SECONDS) / width;
    scheduleOnRN(projected > 0.5 ? open : close);
  };

  const openGesture = usePanGesture({
    enabled: isSwipeEnabled,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: ACTIVATION_OFFSET,
    failOffsetX: -ACTIVATION_OFFSET,
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setPhase, 'moving');
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      progress.set(clamp(translationX / width, 0, 1));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      finishDrag(velocityX);
    },
  });

  const closeGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_OFFSET,
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onUpdate: ({ translationX }) => {
      'worklet';
      progress.set(clamp(1 + translationX / width, 0, 1));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      finishDrag(velocityX);
    },
  });

  return { phase, progress, open, close, openGesture, closeGesture };
}
