import { darkTheme } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../../src/components/BrandMark';
import { useFormats } from '../../../src/i18n/useFormats';
import { colorVariables } from '../adapters/browserDisplay';
import type { Surface } from './useSurface';

interface SurfaceFrameProps {
  name: 'Small widget' | 'Medium widget' | 'Watch';
  surface: Surface | null;
  /** The buttons. */
  children: ReactNode;
}

function Glance({ name, surface }: { name: string; surface: Surface }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { last, today, undo, snapshot } = surface;
  const amount = formats.amount(last?.amountMl ?? 0, snapshot.unit);
  const [before, after] = last ? formats.wordsAroundElapsed : [];
  const headline = undo !== undefined || last?.isPending ? amount : t('companion.last', { amount });

  return (
    <div className="glance">
      <div className="headline">
        {last ? headline : t('glance.noBottles')}
        {last?.isPending && <span className="pending">● {t('companion.pending')}</span>}
        {undo && (
          <button aria-label={`${name}: undo`} onClick={undo}>
            {t('glance.undo')}
          </button>
        )}
      </div>
      <div>
        {before}
        <strong>{last ? formats.elapsed(last.elapsed) : '—'}</strong>
        {after}
      </div>
      {name !== 'Small widget' && (
        <div className="today">
          {formats.amount(today.totalMl, snapshot.unit)} ·{' '}
          {t('glance.bottles', { count: today.bottles.length })}
        </div>
      )}
    </div>
  );
}

export function SurfaceFrame({ name, surface, children }: SurfaceFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <figure>
      <div
        className="surface"
        data-surface={name}
        style={name === 'Watch' ? colorVariables(darkTheme) : undefined}
      >
        {surface ? (
          <>
            <Glance name={name} surface={surface} />
            <div className="buttons">{surface.isBlocked ? t('companion.subscribe') : children}</div>
          </>
        ) : (
          <div className="unopened">
            <BrandMark size={44} />
            {t('companion.openOnce')}
          </div>
        )}
      </div>
      <figcaption>{name} (stand-in)</figcaption>
    </figure>
  );
}
