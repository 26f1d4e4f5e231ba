import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../../theme';

/** Fades out and slides down by `distance` once `isOpen` is false, then calls `onFinish`. */
export function useExitAnimation(
  isOpen: boolean,
  distance: number,
  onFinish: () => void,
) {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isOpen) return;
    progress.set(
      withTiming(1, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onFinish);
      }),
    );
  }, [isOpen, onFinish, progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * distance }],
  }));
  return { fadeStyle, slideStyle };
}
