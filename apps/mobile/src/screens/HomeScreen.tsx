import type { ReactNode } from 'react';
import { TabPage } from '../components/Page';
import { DamageNotice } from '../features/logging/DamageNotice';
import { HomeHeader } from '../features/logging/HomeHeader';
import { LogButtons } from '../features/logging/LogButtons';
import { SummaryCards } from '../features/logging/SummaryCards';
import { TimeSincePanel } from '../features/logging/TimeSincePanel';

export function HomeScreen(): ReactNode {
  return (
    <TabPage footer={<LogButtons />}>
      <HomeHeader />
      <TimeSincePanel />
      <DamageNotice />
      <SummaryCards />
    </TabPage>
  );
}
