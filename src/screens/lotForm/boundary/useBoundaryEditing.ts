import { useState } from 'react';
import { isSamePosition } from '../../../domain/boundaryImport/comparePositions';
import type { LatLng } from '../../../domain/geometry/types';

export interface BoundaryEditing {
  selectedIndex: number | null;
  canUndo: boolean;
  /** Changes whenever the whole boundary is replaced, including by an undo. */
  replacementCount: number;
  selectCorner(index: number): void;
  /** Moves the selected corner, or appends a corner when none is selected. */
  setCorner(position: LatLng): void;
  removeSelectedCorner(): void;
  replaceBoundary(points: LatLng[]): void;
  undoChange(): void;
}

export function useBoundaryEditing(
  points: LatLng[],
  onChange: (points: LatLng[]) => void,
): BoundaryEditing {
  const [history, setHistory] = useState<{ points: LatLng[]; isReplacement: boolean }[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function applyChange(newPoints: LatLng[], isReplacement = false): void {
    setHistory([...history, { points, isReplacement }]);
    setSelectedIndex(null);
    onChange(newPoints);
  }

  return {
    selectedIndex,
    canUndo: history.length > 0,
    replacementCount: history.filter(entry => entry.isReplacement).length,
    selectCorner: setSelectedIndex,
    setCorner(position) {
      if (selectedIndex !== null) {
        applyChange(points.map((point, index) => (index === selectedIndex ? position : point)));
      } else if (!points.some(point => isSamePosition(point, position))) {
        applyChange([...points, position]);
      }
    },
    removeSelectedCorner: () =>
      applyChange(points.filter((_point, index) => index !== selectedIndex)),
    replaceBoundary: newPoints => applyChange(newPoints, true),
    undoChange() {
      onChange(history[history.length - 1].points);
      setHistory(history.slice(0, -1));
      setSelectedIndex(null);
    },
  };
}
