import { exportedFileSchema, type ExportKind, type ExportQuery } from '@companion/core/exports';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';

export function useShareExport(relativeId: string) {
  const api = useApi();
  const { locale, sharing } = useServices();

  return useMutation({
    async mutationFn(kind: ExportKind) {
      const query: ExportQuery = {
        relativeId,
        kind,
        language: locale.language,
        decimalMark: locale.decimalSeparator === ',' ? 'comma' : 'point',
      };
      await sharing.shareCsv(await api.get('/export', exportedFileSchema, query));
    },
  });
}
