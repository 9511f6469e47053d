import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaledText } from '@/components/ui/scaled-text';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Segmented } from '@/components/ui/segmented';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createDraft } from '@/stores/drafts';

import { DistributionsTab } from './distributions-tab';
import { SummaryTab } from './summary-tab';
import { TestsTab } from './tests-tab';

const TABS = { Summary: SummaryTab, Distributions: DistributionsTab, Tests: TestsTab };

type TabName = keyof typeof TABS;

const TAB_CHOICES = (Object.keys(TABS) as TabName[]).map((name) => ({ value: name, label: name }));

/** The most at which the three tabs fit one row of a small phone. */
const MAX_TAB_SCALE = 1.3;

const useOpenTab = createDraft<{ tab: TabName }>({ tab: 'Summary' });

export function StatisticsScreen(): ReactNode {
  const { tab } = useOpenTab();
  const OpenTab = TABS[tab];
  const { isLandscape, isTablet } = useLayout();
  // A phone on its side has no height to spare for a row of tabs.
  const inTitleBar = isLandscape && !isTablet;
  const tabs = (
    <View style={inTitleBar ? styles.besideTitle : styles.underTitle}>
      <ScaledText maxScale={MAX_TAB_SCALE}>
        <Segmented
          label="Analysis"
          choices={TAB_CHOICES}
          value={tab}
          onChange={(chosen) => useOpenTab.setState({ tab: chosen })}
        />
      </ScaledText>
    </View>
  );
  return (
    <ToolScreen tool="statistics" action={inTitleBar && tabs}>
      {!inTitleBar && tabs}
      <OpenTab />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  underTitle: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  besideTitle: { width: 330 },
});
