import { localDateOf } from '@companion/core/calendar';
import type { Dose } from '@companion/core/doses';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { MarkTakenForm } from '@/features/doses/mark-taken-form';
import { usePhoneStatus } from '@/features/phone-watch/queries';
import { CallButton } from '@/features/relatives/call-button';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { listInWords } from '@/ui/list-in-words';
import { Sheet } from '@/ui/sheet';
import { useFormat } from '@/ui/use-format';

/** About the latest time with a missed dose. Once that is answered, the one before takes its place. */
export function MissedBanner({ doses, now }: { doses: Dose[]; now: Date }) {
  const { t, i18n } = useLingui();
  const { timeZone } = useRelative();
  const format = useFormat(timeZone);
  const lastOnline = useLastOnline(now);
  // The sheet stays with the time that it was opened for, even if a later dose is missed meanwhile.
  const [markingTime, setMarkingTime] = useState<string | null>(null);

  const last = doses.at(-1);
  if (!last) return null;

  const dueAt = (instant: string | null) => doses.filter((dose) => dose.scheduledAt === instant);
  const namesOf = (some: Dose[]) =>
    listInWords(
      some.map(({ name }) => name),
      i18n,
    );
  const latest = dueAt(last.scheduledAt);
  const marking = dueAt(markingTime);
  const close = () => setMarkingTime(null);

  const time = format.time(last.localTime);
  const isToday = last.localDate === localDateOf(now, timeZone);
  const title = isToday ? t`${time} dose not confirmed` : t`Yesterday's ${time} dose not confirmed`;
  const earlier = doses.length - latest.length;
  const andEarlier = t({
    message: plural(earlier, { one: 'Also # earlier dose.', other: 'Also # earlier doses.' }),
  });
  const sentences = [`${namesOf(latest)}.`, earlier > 0 && andEarlier, lastOnline];

  return (
    <>
      <Banner tone="danger" title={title} text={sentences.filter(Boolean).join(' ')}>
        <CallButton />
        <Button
          variant="secondary"
          label={t`Mark as taken`}
          onPress={() => setMarkingTime(last.scheduledAt)}
        />
      </Banner>
      {marking.length > 0 && (
        <Sheet
          visible
          title={marking.length > 1 ? t`Which were taken?` : namesOf(marking)}
          onClose={close}
        >
          <MarkTakenForm doses={marking} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

function useLastOnline(now: Date): string | null {
  const { t } = useLingui();
  const { displayName: name, timeZone } = useRelative();
  const format = useFormat(timeZone);
  const lastHeardAt = usePhoneStatus().data?.lastHeardAt;
  if (!lastHeardAt) return null;

  const day = format.dayInSentence(lastHeardAt, now);
  const time = format.time(lastHeardAt);
  return t`${name}'s phone was last online ${day} at ${time}.`;
}
