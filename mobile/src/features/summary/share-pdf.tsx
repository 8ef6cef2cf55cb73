import { language as languages, type Language } from '@companion/core/fields';
import type { Summary } from '@companion/core/summary';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useServices } from '@/device/services';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Segmented } from '@/ui/segmented';

import { summaryPdf } from './pdf/summary-pdf';

const OWN_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function SharePdf({ summary }: { summary: Summary }) {
  const { t } = useLingui();
  const { locale, sharing, crashReports } = useServices();
  const [language, setLanguage] = useState(locale.language);
  const [isAsking, setIsAsking] = useState(false);
  const share = useMutation({
    mutationFn: () => sharing.sharePdf(summaryPdf(summary, language, locale)),
    // Only now: iOS can't show its share sheet while another sheet is closing.
    onSuccess: () => setIsAsking(false),
    onError: (error) => crashReports.reportError(error),
  });

  return (
    <>
      <Button icon={Share} label={t`Share as PDF`} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        variant="primary"
        title={t`Share as PDF`}
        text={t`Which language does the doctor read?`}
        confirmLabel={t`Share`}
        busy={share.isPending}
        error={share.error && t`The PDF couldn't be shared. Try again.`}
        onConfirm={() => share.mutate()}
        onClose={() => setIsAsking(false)}
      >
        <Segmented
          label={t`Language of the PDF`}
          options={languages.options.map((value) => ({ value, label: OWN_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
      </ConfirmSheet>
    </>
  );
}
