import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolScreen } from '@/components/tool/tool-screen';
import { Segmented } from '@/components/ui/segmented';
import { SPACE } from '@/constants/theme';
import { createDraft } from '@/stores/drafts';

import { DistributionsTab } from './distributions-tab';
import { SummaryTab } from './summary-tab';
import { TestsTab } from './tests-tab';

const TABS = { Summary: SummaryTab, Distributions: DistributionsTab, Tests: TestsTab };

type TabName = keyof typeof TABS;

const TAB_CHOICES = (Object.keys(TABS) as TabName[]).map((name) => ({ value: name, label: name }));

const useOpenTab = createDraft<{ tab: TabName }>({ tab: 'Summary' });

export function StatisticsScreen(): ReactNode {
  const { tab } = useOpenTab();
  const OpenTab = TABS[tab];
  return (
    <ToolScreen tool="statistics">
      <View style={styles.tabs}>
        <Segmented
          label="Analysis"
          choices={TAB_CHOICES}
          value={tab}
          onChange={(chosen) => useOpenTab.setState({ tab: chosen })}
        />
      </View>
      <OpenTab />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
