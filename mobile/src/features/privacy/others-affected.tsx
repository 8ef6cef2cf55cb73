import type { OwnedCircle } from '@companion/core/deletion';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Users from 'lucide-react-native/icons/users';

import { Banner } from '@/ui/banner';
import { listInWords } from '@/ui/list-in-words';

import { useOwnedCircles } from './queries';

/** Says who else loses the data of one relative, or by default of all that this caregiver owns. */
export function OthersAffected({ relativeId }: { relativeId?: string }) {
  const { t } = useLingui();
  const circles = useOwnedCircles();

  if (circles.isError) {
    return <Banner tone="warning" text={t`Couldn't check who else would lose access.`} />;
  }
  return circles.data
    ?.filter((circle) => !relativeId || circle.relativeId === relativeId)
    .filter((circle) => circle.otherCaregivers.length > 0)
    .map((circle) => <CircleWarning key={circle.relativeId} circle={circle} />);
}

function CircleWarning({ circle }: { circle: OwnedCircle }) {
  const { t, i18n } = useLingui();
  const name = circle.displayName;
  const others = listInWords(circle.otherCaregivers, i18n);
  const count = circle.otherCaregivers.length;
  const text = t({
    message: plural(count, {
      one: `${others} also loses access to ${name}'s data.`,
      other: `${others} also lose access to ${name}'s data.`,
    }),
  });

  return <Banner tone="warning" icon={Users} text={text} />;
}
