import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Grid } from '@/components/ui/grid';
import { ScrollPane } from '@/components/ui/scroll-pane';
import { SAMPLES } from '@/constants/samples';
import { SPACE } from '@/constants/theme';

import { Snippet } from './snippet';

const ALL = 'All';
const TOPICS = [ALL, ...new Set(SAMPLES.map(({ topic }) => topic))].map((value) => ({ value, label: value }));

export function SampleList(): ReactNode {
  const [chosen, setChosen] = useState(ALL);
  return (
    <ScrollPane>
      <ChoiceChips label="Topic" scroll choices={TOPICS} value={chosen} onChange={setChosen} />
      <Grid minColumnWidth={300} gap={SPACE.lg}>
        {SAMPLES.filter(({ topic }) => chosen === ALL || topic === chosen).map(
          ({ id, title, topic, code }) => (
            <Card key={id} style={styles.card}>
              <View>
                <AppText variant="overline" tone="muted">
                  {topic}
                </AppText>
                <AppText variant="title" headingLevel={2}>
                  {title}
                </AppText>
              </View>
              <Snippet code={code} name={title} />
            </Card>
          ),
        )}
      </Grid>
    </ScrollPane>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
