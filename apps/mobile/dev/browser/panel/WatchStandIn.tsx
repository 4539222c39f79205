import { stepAmountMl, toShownValue } from '@milkmark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../src/i18n/useFormats';
import { SurfaceFrame } from './SurfaceFrame';
import { useSurface, type Surface } from './useSurface';

function WatchButtons({ surface }: { surface: Surface }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [otherMl, setOtherMl] = useState<number | null>(null);
  const { usualAmountMl, unit } = surface.snapshot;

  function log(amountMl: number): void {
    surface.log(amountMl);
    setOtherMl(null);
  }

  function turnCrown(direction: 1 | -1): void {
    setOtherMl(stepAmountMl(toShownValue(otherMl ?? usualAmountMl, unit), unit, direction));
  }

  return (
    <>
      <button className={otherMl === null ? 'main' : ''} onClick={() => log(usualAmountMl)}>
        {t('companion.logUsual')}
      </button>
      {otherMl === null ? (
        <button aria-label="Watch: choose with the crown" onClick={() => setOtherMl(usualAmountMl)}>
          {t('glance.otherAmount')}
        </button>
      ) : (
        <button className="main" onClick={() => log(otherMl)}>
          {t('glance.logAmount', { amount: formats.amount(otherMl, unit) })}
        </button>
      )}
      <div className="crown">
        <button aria-label="Turn the crown up" onClick={() => turnCrown(1)}>
          +
        </button>
        <button aria-label="Turn the crown down" onClick={() => turnCrown(-1)}>
          −
        </button>
      </div>
    </>
  );
}

export function WatchStandIn(): ReactNode {
  const surface = useSurface('watch');
  return (
    <SurfaceFrame name="Watch" surface={surface}>
      {surface && <WatchButtons surface={surface} />}
    </SurfaceFrame>
  );
}
