import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useDeferredValue, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import { BEACH_BY_ID, currentBeachId } from '@/config/beaches';
import type { Beach, SeenNearby } from '@/config/model';
import { goBack, openBeach, openMethod } from '@/hooks/navigation';
import { useBeachReports } from '@/hooks/use-beach-reports';
import { useDirections } from '@/hooks/use-hand-off';
import { useLaunch } from '@/hooks/use-launch';
import { useRating } from '@/hooks/use-rating';
import { useReadings } from '@/hooks/use-readings';
import { useRefresh } from '@/hooks/use-refresh';
import { useReport } from '@/hooks/use-report';
import { useSavedBeaches } from '@/hooks/use-saved-beaches';
import { useShare } from '@/hooks/use-share';
import { Button, IconButton } from '@/providers/ui/base/button';
import { DeadEnd } from '@/providers/ui/base/dead-end';
import { layout } from '@/providers/ui/base/layout';
import { Notice } from '@/providers/ui/base/notice';
import { Page, type PageHandle, Section } from '@/providers/ui/base/screen';
import { Sheet } from '@/providers/ui/base/sheet';
import { useWords } from '@/providers/ui/base/use-words';
import { Alternatives } from '@/providers/ui/reading/alternatives';
import { ForecastFooter } from '@/providers/ui/reading/data-notices';
import { ShareResult } from '@/providers/ui/reading/share-result';
import { StarButton } from '@/providers/ui/reading/star-button';
import { Today } from '@/providers/ui/reading/today';
import { Why } from '@/providers/ui/reading/why';
import { ReportForm } from '@/providers/ui/reports/report-form';
import { ReportList } from '@/providers/ui/reports/report-list';
import { ReportReceipt } from '@/providers/ui/reports/report-receipt';
import { shareMessage } from '@/utils/reading/share-message';
import { beachFacts, beachName } from '@/utils/text/format';

/** Waits for storage but not for onboarding, which meets whoever came by a link when they go on to the map. */
export default function BeachScreen(): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (useLaunch() === 'loading') return null;

  const beach = BEACH_BY_ID.get(currentBeachId(String(id).trim().toLowerCase()));
  return beach ? <BeachDetail key={beach.id} beach={beach} /> : <DeadEnd title={t('beach.unknown')} />;
}

const seenNearby = new Map<string, SeenNearby>();

function BeachDetail({ beach }: { beach: Beach }): ReactNode {
  const words = useWords();
  const { t } = words;
  const readings = useReadings();
  const { outlooks, status } = readings;
  const refresh = useRefresh(beach.id);
  const reports = useBeachReports(beach.id, readings);
  const report = useReport(beach, readings);
  const directions = useDirections(beach);
  const sharing = useShare();
  useRating(report.isOpen);

  const page = useRef<PageHandle>(null);
  const lower = useRef<ViewInstance>(null);
  const showLower = useCallback(() => page.current?.scrollTo(lower.current), []);
  // False for the first paint, which then holds only what is above the fold.
  const whole = useDeferredValue(true, false);

  const name = beachName(beach, words);
  const outlook = outlooks.get(beach.id)!;
  const today = outlook[0]!;
  const seen = seenNearby.get(beach.id);
  const share = (): void =>
    void sharing.share(shareMessage({ beach, today, seen, status }, words), `/beach/${beach.id}`);

  return (
    <>
      <Page
        ref={page}
        title={name}
        subtitle={beachFacts(beach, words)}
        onBack={goBack}
        refresh={refresh}
        actions={
          <>
            <Star beach={beach} />
            <IconButton icon="share" label={t('beach.share')} onPress={share} />
          </>
        }
        footer={
          <>
            {sharing.result && <ShareResult {...sharing.result} onClose={sharing.dismiss} />}
            {directions.failed && <Notice text={t('beach.directionsFailed')} />}
            <View style={layout.wrap}>
              <Button
                primary
                icon="flag"
                label={t('report.action')}
                onPress={report.open}
                style={layout.grow}
              />
              <Button
                icon="corner-up-right"
                label={t('beach.directions')}
                onPress={directions.open}
                style={layout.grow}
              />
            </View>
          </>
        }
      >
        <Today outlook={outlook} seen={seen} status={status} onShowLower={showLower} {...refresh} />
        <Why beach={beach} reading={today} loading={status.loading} whole={whole} onExplain={openMethod} />
        {whole && (
          <>
            <Alternatives {...{ beach, outlooks, seenNearby, status }} lowerRef={lower} onOpen={openBeach} />
            <Section title={t('report.recent')}>
              <ReportList {...reports} />
              {report.form.receipt && !report.isOpen && <ReportReceipt {...report.form.receipt} />}
            </Section>
            <ForecastFooter />
          </>
        )}
      </Page>
      <Sheet open={report.isOpen} title={t('report.title', { beach: name })} onClose={report.close}>
        <ReportForm {...report.form} />
      </Sheet>
    </>
  );
}

// These parts hold their own state, so that a change in one leaves the rest of the page alone.

function Star({ beach }: { beach: Beach }): ReactNode {
  const { beaches, toggle } = useSavedBeaches();
  return <StarButton saved={beaches.includes(beach)} onPress={() => toggle(beach.id)} />;
}
