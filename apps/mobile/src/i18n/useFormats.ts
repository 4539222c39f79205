import { createContext, useContext } from 'react';
import type { Formats } from './formats';

export const FormatsContext = createContext<Formats | null>(null);

export function useFormats(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error('LocaleProvider is missing');
  return formats;
}
