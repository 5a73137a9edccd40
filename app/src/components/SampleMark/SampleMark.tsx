import { createContext, useContext } from 'react';
import { Label } from '../Label';

/** The words "Sample data" while a demo server's data is shown, else null. */
export const SampleText = createContext<string | null>(null);

/** Sits by a screen's title. */
export function SampleMark() {
  const text = useContext(SampleText);
  return text ? (
    <Label variant="caption" weight="medium" tone="secondaryOnGradient">
      {text}
    </Label>
  ) : null;
}
