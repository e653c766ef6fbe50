import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';

type InputRef = RefObject<ComponentRef<typeof TextInput> | null>;

/** Maps each mounted input of a form to whether it shows an error. */
const InputsContext = createContext<Map<InputRef, boolean> | null>(null);

function measureInput(inputRef: InputRef): Promise<{ inputRef: InputRef; x: number; y: number }> {
  return new Promise(resolve =>
    inputRef.current?.measureInWindow((x, y) => resolve({ inputRef, x, y })),
  );
}

/** Conditional inputs mount out of order, so the order comes from their position on screen. */
async function sortInputs(inputRefs: InputRef[]): Promise<InputRef[]> {
  const positions = await Promise.all(inputRefs.map(measureInput));
  return positions
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map(({ inputRef }) => inputRef);
}

interface FocusOrderProps {
  /** Each increase moves the focus to the first input with an error. */
  failedSubmitCount: number;
  children: ReactNode;
}

export function FocusOrder({ failedSubmitCount, children }: FocusOrderProps): ReactElement {
  const [inputs] = useState(() => new Map<InputRef, boolean>());

  useEffect(() => {
    if (failedSubmitCount > 0) {
      const invalidInputs = Array.from(inputs.keys()).filter(inputRef => inputs.get(inputRef));
      sortInputs(invalidInputs).then(([firstInput]) => firstInput?.current?.focus());
    }
  }, [failedSubmitCount, inputs]);

  return <InputsContext value={inputs}>{children}</InputsContext>;
}

/** Returns a function that focuses the next input, or closes the keyboard after the last one. */
export function useFocusOrder(
  inputRef: InputRef,
  hasError: boolean,
  isReadOnly: boolean,
): () => void {
  const inputs = useContext(InputsContext);

  useEffect(() => {
    if (!isReadOnly) {
      inputs?.set(inputRef, hasError);
    }
    return () => {
      inputs?.delete(inputRef);
    };
  }, [inputs, inputRef, hasError, isReadOnly]);

  return async () => {
    const sortedInputs = await sortInputs(Array.from(inputs?.keys() ?? []));
    const nextInput = sortedInputs[sortedInputs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}
