import { useLocalSearchParams } from 'expo-router';
import { createContext, memo, type ReactNode, use, useCallback, useDeferredValue, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import { BEACH_BY_ID, currentBeachId } from '@/config/beaches';
import type { Beach } from '@/config/model';
import { goBack, openBeach, openMethod } from '@/hooks/navigation';
import { useBeachReports, useOpenBeach } from '@/hooks/use-beach-reports';
import { useDirections } from '@/hooks/use-hand-off';
import { useLaunch } from '@/hooks/use-launch';
import { useRating } from '@/hooks/use-rating';
import { useReadings } from '@/hooks/use-readings';
import { useReceipts } from '@/hooks/use-receipts';
import { useRefresh } from '@/hooks/use-refresh';
import { useReportForm, useReportSheet } from '@/hooks/use-report';
import { useSavedBeaches } from '@/hooks/use-saved-beaches';
import { useShare } from '@/hooks/use-share';
import { Button, IconButton } from '@/providers/ui/base/button';
import { DeadEnd } from '@/providers/ui/base/dead-end';
import { layout } from '@/providers/ui/base/layout';
import { Notice } from '@/providers/ui/base/notice';
import { Page, type PageHandle, type Refresh, Section } from '@/providers/ui/base/screen';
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
import { ReportReceipts } from '@/providers/ui/reports/report-receipt';
import { shareMessage } from '@/utils/reading/share-message';
import { beachFacts, beachName } from '@/utils/text/format';

interface Props {
  beach: Beach;
}

/** Waits for storage but not for onboarding, which meets whoever came by a link when they go on to the map. */
export default function BeachScreen(): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (useLaunch() === 'loading') return null;

  const beach = BEACH_BY_ID.get(currentBeachId(String(id).trim().toLowerCase()));
  return beach ? <BeachDetail key={beach.id} beach={beach} /> : <DeadEnd title={t('beach.unknown')} />;
}

const SheetOpenContext = createContext(false);

function BeachDetail({ beach }: Props): ReactNode {
  const words = useWords();
  const sheet = useReportSheet();
  useOpenBeach(beach.id);
  useRating(sheet.isOpen);
  const title = words.t('report.title', { beach: beachName(beach, words) });
  return (
    <SheetOpenContext value={sheet.isOpen}>
      <BeachPage beach={beach} onReport={sheet.open} />
      <Sheet open={sheet.isOpen} title={title} onClose={sheet.close}>
        <SheetBody beach={beach} />
      </Sheet>
    </SheetOpenContext>
  );
}

const BeachPage = memo(function BeachPage({ beach, onReport }: Props & { onReport: () => void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const refresh = useRefresh();
  const directions = useDirections(beach);
  const { share, result, dismiss } = useShare(`/beach/${beach.id}`);
  const page = useRef<PageHandle>(null);
  return (
    <Page
      ref={page}
      title={beachName(beach, words)}
      subtitle={beachFacts(beach, words)}
      onBack={goBack}
      refresh={refresh}
      actions={
        <>
          <Star beach={beach} />
          <Share beach={beach} onShare={share} />
        </>
      }
      footer={
        <>
          {result && <ShareResult {...result} onClose={dismiss} />}
          {directions.failed && <Notice text={t('beach.directionsFailed')} />}
          <View style={layout.wrap}>
            <Button primary icon="flag" label={t('report.action')} onPress={onReport} style={layout.grow} />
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
      <Body beach={beach} refresh={refresh} scrollTo={(view) => page.current?.scrollTo(view)} />
    </Page>
  );
});

// Each part below takes its own data, so that a change in one leaves the rest of the page alone.

function Body({ beach, refresh, scrollTo }: Props & PageHandle & { refresh: Refresh }): ReactNode {
  const { outlooks, seenNearby, status } = useReadings();
  const lower = useRef<ViewInstance>(null);
  const showLower = useCallback(() => scrollTo(lower.current), [scrollTo]);
  // False for the first paint, which then holds only what is above the fold.
  const whole = useDeferredValue(true, false);
  const outlook = outlooks.get(beach.id)!;
  return (
    <>
      <Today
        outlook={outlook}
        seen={seenNearby.get(beach.id)}
        status={status}
        refresh={refresh}
        onShowLower={showLower}
      />
      <Receipts beach={beach} />
      <Why
        beach={beach}
        reading={outlook[0]!}
        loading={status.loading}
        whole={whole}
        onExplain={openMethod}
      />
      {whole && (
        <>
          <Alternatives {...{ beach, outlooks, seenNearby, status }} lowerRef={lower} onOpen={openBeach} />
          <RecentReports beach={beach} />
          <ForecastFooter />
        </>
      )}
    </>
  );
}

function Star({ beach }: Props): ReactNode {
  const { beaches, toggle } = useSavedBeaches();
  return <StarButton saved={beaches.includes(beach)} onPress={() => toggle(beach.id)} />;
}

function Share({ beach, onShare }: Props & { onShare: (message: string) => void }): ReactNode {
  const words = useWords();
  const readings = useReadings();
  const share = (): void => onShare(shareMessage(beach, readings, words));
  return <IconButton icon="share" label={words.t('beach.share')} onPress={share} />;
}

/** The open sheet shows them itself. */
function Receipts({ beach }: Props): ReactNode {
  const receipts = useReceipts(beach.id);
  return !use(SheetOpenContext) && <ReportReceipts receipts={receipts} />;
}

function RecentReports({ beach }: Props): ReactNode {
  return (
    <Section title={useWords().t('report.recent')}>
      <ReportList {...useBeachReports(beach.id)} />
    </Section>
  );
}

function SheetBody({ beach }: Props): ReactNode {
  return <ReportForm {...useReportForm(beach)} />;
}
