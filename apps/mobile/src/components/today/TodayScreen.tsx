import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh, useSnapshot } from '../../hooks/use-conditions';
import { useLayoutMode } from '../../hooks/use-layout';
import { MorningReadingCard } from '../ai/MorningReadingCard';
import { CheckInCard } from '../check-in/CheckInCard';
import { ConditionsPlaceholder } from '../conditions/ConditionsPlaceholder';
import { DataCredit } from '../conditions/DataCredit';
import { Deferred } from '../ui/screen/Deferred';
import { Screen } from '../ui/screen/Screen';
import { DetailsColumn, type DetailsTopic } from './DetailsColumn';
import { GlanceCard } from './GlanceCard';
import { GradeHero } from './hero/GradeHero';
import { HeroSkeleton } from './hero/HeroSkeleton';
import { OutdoorCards } from './OutdoorCards';
import { AirSummaryCard, PollenSummaryCard } from './SummaryCards';
import { TodayBanners } from './TodayBanners';
import { TodayHeader } from './TodayHeader';

/** All three layouts share one tree, so that folding keeps the scroll offset and an open note. */
export function TodayScreen() {
  const snapshot = useSnapshot();
  const refresh = usePullToRefresh();
  const layoutMode = useLayoutMode();
  const [topic, setTopic] = useState<DetailsTopic>('pollen');
  const isGlance = layoutMode === 'glance';

  function openDetails(selectedTopic: DetailsTopic) {
    if (layoutMode === 'twoColumn') setTopic(selectedTopic);
    else router.push(`/${selectedTopic}`);
  }

  return (
    <View style={styles.columns}>
      <Screen refresh={refresh} testID="today">
        {!isGlance && <TodayHeader snapshot={snapshot} />}
        {!snapshot && <ConditionsPlaceholder skeleton={<HeroSkeleton />} />}
        {snapshot && isGlance && <GlanceCard snapshot={snapshot} />}
        {snapshot && !isGlance && (
          <>
            <TodayBanners snapshot={snapshot} />
            <GradeHero snapshot={snapshot} />
          </>
        )}
        <Deferred>
          <CheckInCard />
        </Deferred>
        {snapshot && !isGlance && (
          <Deferred>
            <OutdoorCards snapshot={snapshot} />
            <PollenSummaryCard snapshot={snapshot} onPress={() => openDetails('pollen')} />
            <AirSummaryCard snapshot={snapshot} onPress={() => openDetails('air')} />
            <MorningReadingCard snapshot={snapshot} />
          </Deferred>
        )}
        <Deferred>{snapshot && <DataCredit />}</Deferred>
      </Screen>
      {snapshot && layoutMode === 'twoColumn' && (
        <DetailsColumn snapshot={snapshot} topic={topic} onChangeTopic={setTopic} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
