import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/InlineAlert';
import type { StoreOutcome } from '../../store/subscriptionStore';

export type StoreNews = StoreOutcome | 'restored';

export function StoreMessage({ news }: { news: StoreNews }): ReactNode {
  const { t } = useTranslation();
  return (
    <InlineAlert
      message={news === 'done' ? null : t(`store.${news}`)}
      isError={news !== 'restored' && news !== 'nothingToRestore'}
      centered
    />
  );
}
