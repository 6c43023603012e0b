import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 8;
const STEP_DURATION_MS = 40;

/** Returns an integer that rises from 0 to `target` after mounting. */
export function useCountUp(target) {
  const isMotionReduced = useReducedMotion();
  const [stepIndex, setStepIndex] = useState(isMotionReduced ? STEP_COUNT : 0);

  useEffect(() => {
    if (stepIndex === STEP_COUNT) return undefined;
    const timer = setTimeout(() => setStepIndex(stepIndex + 1), STEP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stepIndex]);

  return Math.round((target * stepIndex) / STEP_COUNT);
}
