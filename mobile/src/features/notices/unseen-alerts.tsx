import { DAY, timeBetween } from '@companion/core/durations';
import type { Notice } from '@companion/core/notices';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';

import { isAlert, useAcknowledge, useNotices } from './queries';
import { useOpenAlert } from './use-open-alert';

/** The alerts that Today wouldn't otherwise show, such as an older day's or another relative's. */
export function UnseenAlerts({ folded }: { folded: boolean }) {
  const relative = useRelative();
  const now = useNow();
  const notices = useNotices().data;
  const acknowledge = useAcknowledge();
  const isInView = useIsFocused();

  useEffect(() => {
    const evident = notices?.filter((one) => isAlert(one) && isOnToday(one, relative.id, now));
    if (isInView && evident?.length) acknowledge(evident);
  }, [acknowledge, isInView, notices, relative.id, now]);

  const unseen = notices?.filter((one) => isAlert(one) && !isOnToday(one, relative.id, now));
  return unseen?.map((notice) => {
    const alike = unseen.filter((other) => areAlike(notice, other));
    return (
      notice === alike.at(-1) && (
        <Alert key={notice.id} latest={notice} alike={alike} folded={folded} />
      )
    );
  });
}

function isOnToday({ data }: Notice, relativeId: string, now: Date): boolean {
  if (data.relativeId !== relativeId) return false;
  if (data.type === 'dose_missed') return timeBetween(data.scheduledAt ?? now, now) < DAY;
  return data.type === 'phone_silent';
}

function areAlike(one: Notice, other: Notice): boolean {
  return one.data.relativeId === other.data.relativeId && one.data.type === other.data.type;
}

function Alert({ latest, alike, folded }: { latest: Notice; alike: Notice[]; folded: boolean }) {
  const { t } = useLingui();
  const acknowledge = useAcknowledge();
  const openAlert = useOpenAlert();
  const { title, body, data } = latest;
  const others = alike.length - 1;
  const more = t`${plural(others, { one: '# more alert like this.', other: '# more alerts like this.' })}`;

  function view() {
    acknowledge(alike);
    openAlert(data);
  }

  return (
    <Banner
      tone={data.type === 'dose_missed' ? 'danger' : 'warning'}
      folded={folded && data.type !== 'taken_off_plan'}
      title={title}
      text={others > 0 ? `${body} ${more}` : body}
    >
      <Button variant="secondary" label={t`View`} spokenLabel={t`View: ${title}`} onPress={view} />
      <Button
        variant="quiet"
        label={t`Dismiss`}
        spokenLabel={t`Dismiss: ${title}`}
        onPress={() => acknowledge(alike)}
      />
    </Banner>
  );
}
