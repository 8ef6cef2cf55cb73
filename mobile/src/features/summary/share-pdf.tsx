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
  // Only the user closes our sheet. On iOS the share sheet stands on it, and can outlast the call:
  // closing ours then would dismiss that one instead, and leave ours blocking the screen.
  const share = useMutation({
    mutationFn: () => sharing.sharePdf(summaryPdf(summary, language, locale)),
    onError: (error) => crashReports.reportError(error),
  });

  function ask() {
    share.reset();
    setIsAsking(true);
  }

  return (
    <>
      <Button icon={Share} label={t`Share as PDF`} onPress={ask} />
      <ConfirmSheet
        visible={isAsking}
        variant="primary"
        title={t`Share as PDF`}
        text={t`Which language does the doctor read?`}
        confirmLabel={t`Share`}
        cancelLabel={share.isSuccess ? t`Done` : undefined}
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
