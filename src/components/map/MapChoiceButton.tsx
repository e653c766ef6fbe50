import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Sheet } from '../overlay/Sheet';
import type { ChoiceProps } from '../Tabs';
import { MapButton } from './MapButton';

interface MapChoiceButtonProps<T> extends ChoiceProps<T> {
  icon: IconName;
  title: string;
  /** Shown below the choices. */
  children?: ReactNode;
}

/** A map button that opens its choices in a sheet. */
export function MapChoiceButton<T extends string>({
  icon,
  title,
  choices,
  value,
  onChange,
  children,
}: MapChoiceButtonProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: T): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <MapButton icon={icon} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {choices.map(choice => (
            <Button
              key={choice.value}
              role="radio"
              aria-checked={choice.value === value}
              variant={choice.value === value ? 'primary' : 'secondary'}
              icon={choice.icon}
              label={choice.label}
              onPress={() => selectValue(choice.value)}
            />
          ))}
          {children}
        </Sheet>
      )}
    </>
  );
}
