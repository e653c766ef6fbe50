import { useState } from 'react';
import { isSamePosition } from '../../../domain/boundaryImport/comparePositions';
import type { LatLng } from '../../../domain/geometry/types';

export interface BoundaryEditing {
  selectedIndex: number | null;
  canUndo: boolean;
  /** Changes when the map has to fit its view to the corners again, including after an undo. */
  viewRevision: number;
  selectCorner(index: number): void;
  /** Moves the selected corner, or appends a corner when none is selected. */
  setCorner(position: LatLng, options?: { shouldFitView: boolean }): void;
  removeSelectedCorner(): void;
  replaceBoundary(points: LatLng[]): void;
  undoChange(): void;
}

export function useBoundaryEditing(
  points: LatLng[],
  onChange: (points: LatLng[]) => void,
): BoundaryEditing {
  const [history, setHistory] = useState<{ points: LatLng[]; shouldFitView: boolean }[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function applyChange(newPoints: LatLng[], shouldFitView = false): void {
    setHistory([...history, { points, shouldFitView }]);
    setSelectedIndex(null);
    onChange(newPoints);
  }

  return {
    selectedIndex,
    canUndo: history.length > 0,
    viewRevision: history.filter(entry => entry.shouldFitView).length,
    selectCorner: setSelectedIndex,
    setCorner(position, options) {
      if (selectedIndex !== null) {
        applyChange(
          points.map((point, index) => (index === selectedIndex ? position : point)),
          options?.shouldFitView,
        );
      } else if (!points.some(point => isSamePosition(point, position))) {
        applyChange([...points, position], options?.shouldFitView);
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
