import { unitSchema, type Unit } from '@milkmark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../components/Choices';

interface UnitChoicesProps {
  unit: Unit;
  onSelect: (unit: Unit) => void;
}

export function UnitChoices({ unit, onSelect }: UnitChoicesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('settings.unit')}
      options={unitSchema.options.map((value) => ({ value, label: t(`unit.${value}`) }))}
      selected={unit}
      onSelect={onSelect}
    />
  );
}
