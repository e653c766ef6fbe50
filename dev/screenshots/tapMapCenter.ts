import { fireEvent, screen } from '@testing-library/dom';
import type { ScenarioContext } from './scenario';

export function tapMapCenter({ advanceTime }: ScenarioContext): Promise<void> {
  const map = screen.getByLabelText(/^Map of/);
  const { x, y, width, height } = map.getBoundingClientRect();
  const pointer = {
    pointerId: 1,
    pointerType: 'mouse',
    clientX: x + width / 2,
    clientY: y + height / 2,
  };
  fireEvent.pointerDown(map, { ...pointer, buttons: 1 });
  fireEvent.pointerUp(map, pointer);
  return advanceTime(0);
}
