import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BEACH_BY_ID } from '@/config/beaches';
import type { Beach } from '@/config/model';
import { goBack } from '@/hooks/navigation';
import { useBeachReports } from '@/hooks/use-beach-reports';
import { useDirections } from '@/hooks/use-hand-off';
import { useLaunch } from '@/hooks/use-launch';
import { useRating } from '@/hooks/use-rating';
import { useReadings } from '@/hooks/use-readings';
import { useRefresh } from '@/hooks/use-refresh';
import { useReport } from '@/hooks/use-report';
import { Button } from '@/providers/ui/base/button';
import { DeadEnd } from '@/providers/ui/base/dead-end';
import { layout } from '@/providers/ui/base/layout';
import { Notice } from '@/providers/ui/base/notice';
import { Page, Section } from '@/providers/ui/base/screen';
import { Sheet } from '@/providers/ui/base/sheet';
import { useWords } from '@/providers/ui/base/use-words';
import { FirstAidButton } from '@/providers/ui/guide/first-aid-button';
import { ForecastFooter } from '@/providers/ui/reading/data-notices';
import { Outlook } from '@/providers/ui/reading/outlook';
import { RefreshButton } from '@/providers/ui/reading/refresh-button';
import { ReportForm } from '@/providers/ui/reports/report-form';
import { ReportList } from '@/providers/ui/reports/report-list';
import { ReportReceipt } from '@/providers/ui/reports/report-receipt';
import { beachName, beachPlace } from '@/utils/text/format';

export default function BeachScreen(): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const launch = useLaunch();
  if (launch !== 'ready')
    return launch === 'onboarding' && <Redirect href={{ pathname: '/onboarding', params: { beach: id } }} />;

  const beach = BEACH_BY_ID.get(String(id).trim().toLowerCase());
  return beach ? <BeachDetail key={beach.id} beach={beach} /> : <DeadEnd title={t('beach.unknown')} />;
}

function BeachDetail({ beach }: { beach: Beach }): ReactNode {
  const words = useWords();
  const { t } = words;
  const readings = useReadings();
  const refresh = useRefresh(beach.id);
  const reports = useBeachReports(beach.id, readings);
  const report = useReport(beach, readings);
  const directions = useDirections(beach);
  useRating(report.isOpen);
  const name = beachName(beach, words);

  return (
    <>
      <Page
        title={name}
        subtitle={beachPlace(beach, words)}
        onBack={goBack}
        actions={<RefreshButton {...refresh} />}
        refresh={refresh}
      >
        <Outlook
          readings={readings.outlooks.get(beach.id)!}
          status={readings.status}
          refresh={refresh}
          onExplain={() => router.push('/method')}
        />
        <Section title={t('report.recent')}>
          <ReportList {...reports} />
          {report.form.receipt && !report.isOpen && <ReportReceipt {...report.form.receipt} />}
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
          {directions.failed && <Notice text={t('beach.directionsFailed')} />}
          <FirstAidButton />
        </Section>
        <ForecastFooter />
      </Page>
      <Sheet open={report.isOpen} title={t('report.title', { beach: name })} onClose={report.close}>
        <ReportForm {...report.form} />
      </Sheet>
    </>
  );
}
