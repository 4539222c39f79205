import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../components/Figure';
import { useFormats } from '../../i18n/useFormats';
import { useSettings } from '../../store/hooks';

export function AmountFigure({ amountMl }: { amountMl: number }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { unit } = useSettings();
  return (
    <Figure
      variant="figure"
      value={formats.amountNumber(amountMl, unit)}
      after={` ${t(`unit.${unit}`)}`}
    />
  );
}
