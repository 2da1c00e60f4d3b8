import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { OwnReport } from '@/utils/reports/own-report-states';

/** Random for every report, so that nothing links two of them. */
export async function newReportKeys(): Promise<Pick<OwnReport, 'id' | 'deleteSecret' | 'deleteSecretHash'>> {
  const deleteSecret = randomUUID();
  return {
    id: randomUUID(),
    deleteSecret,
    deleteSecretHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, deleteSecret),
  };
}
