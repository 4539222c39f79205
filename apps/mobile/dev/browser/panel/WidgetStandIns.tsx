import { AMOUNT_SHEET_LINK } from '@milkmark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../src/i18n/useFormats';
import { openLink } from '../adapters/browserLinks';
import { standIns } from '../standInState';
import { SurfaceFrame } from './SurfaceFrame';
import { useSurface } from './useSurface';

function openAmountSheet(): void {
  standIns.setState({ isAppInBackground: false });
  openLink(AMOUNT_SHEET_LINK);
}

export function WidgetStandIns(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const surface = useSurface('widget');
  const logButton = surface && (
    <button
      className="main"
      aria-label="Widget: add the usual"
      onClick={() => surface.log(surface.snapshot.usualAmountMl)}
    >
      + {formats.amount(surface.snapshot.usualAmountMl, surface.snapshot.unit)}
    </button>
  );

  return (
    <>
      <SurfaceFrame name="Small widget" surface={surface}>
        {logButton}
      </SurfaceFrame>
      <SurfaceFrame name="Medium widget" surface={surface}>
        {logButton}
        <button aria-label="Widget: open the sheet" onClick={openAmountSheet}>
          {t('glance.otherAmount')}
        </button>
      </SurfaceFrame>
    </>
  );
}
