import type { Bottle } from '@milkmark/core';
import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import { BottleRow } from './BottleRow';

export function DayBottles({ bottles }: { bottles: Bottle[] }): ReactNode {
  const { t } = useTranslation();
  if (bottles.length === 0) {
    return (
      <Typography color="soft" centered style={styles.empty}>
        {t('history.empty')}
      </Typography>
    );
  }
  return (
    <RowGroup>
      {/* Index keys recycle the rows between days, because mounting a gesture handler is slow. */}
      {bottles.map((bottle, index) => (
        <BottleRow key={index} bottle={bottle} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xl },
});
