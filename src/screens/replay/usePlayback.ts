import { useEffect, useState } from 'react';
import { useAppServices } from '../../hooks/useAppServices';

const FRAME_INTERVAL_MS = 200;
const SPEED_FACTORS = [1, 5, 20, 100, 500];
const INITIAL_SPEED_INDEX = 1;

export interface Playback {
  elapsedS: number;
  durationS: number;
  speedFactor: number;
  isPlaying: boolean;
  seekTime(elapsedS: number): void;
  /** Restarts from the beginning at the end of the timeline. */
  togglePlayback(): void;
  selectNextSpeed(): void;
}

export function usePlayback(durationS: number): Playback {
  const { clock } = useAppServices();
  const [elapsedS, setElapsedS] = useState(0);
  const [speedIndex, setSpeedIndex] = useState(INITIAL_SPEED_INDEX);
  const [isPlaying, setIsPlaying] = useState(false);
  const speedFactor = SPEED_FACTORS[speedIndex];
  const hasEnded = elapsedS >= durationS;

  if (isPlaying && hasEnded) {
    setIsPlaying(false);
  }

  useEffect(() => {
    if (isPlaying) {
      const stepS = (speedFactor * FRAME_INTERVAL_MS) / 1000;
      return clock.startInterval(
        () => setElapsedS(currentS => Math.min(currentS + stepS, durationS)),
        FRAME_INTERVAL_MS,
      );
    }
  }, [clock, isPlaying, speedFactor, durationS]);

  return {
    elapsedS,
    durationS,
    speedFactor,
    isPlaying,
    seekTime: setElapsedS,
    togglePlayback() {
      if (hasEnded) {
        setElapsedS(0);
      }
      setIsPlaying(!isPlaying);
    },
    selectNextSpeed: () => setSpeedIndex((speedIndex + 1) % SPEED_FACTORS.length),
  };
}
