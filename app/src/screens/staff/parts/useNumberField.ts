import {parseCardNumber} from '@companion/core';
import {useState} from 'react';
import {useText} from '../../../hooks/useText';

interface Options {
  initial?: number | null;
  /** What is wrong with a number, if anything. */
  check?(number: number): string | null;
  onEdit(): void;
  onSubmit(number: number): void;
}

/** The props of a `TextField` that takes a card's number. */
export function useNumberField({initial, check, onEdit, onSubmit}: Options) {
  const {t} = useText();
  const [value, setValue] = useState(String(initial ?? ''));
  const [error, setError] = useState<string | null | undefined>();
  return {
    value,
    error,
    autoFocus: true,
    inputMode: 'numeric' as const,
    maxLength: 12,
    onChangeText(text: string) {
      setValue(text);
      setError(null);
      onEdit();
    },
    onSubmitEditing() {
      const number = parseCardNumber(value);
      const fault = number ? check?.(number) : t('consoleControls.notANumber');
      setError(fault);
      if (number && !fault) {
        onSubmit(number);
      }
    },
  };
}
