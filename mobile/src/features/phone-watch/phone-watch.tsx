import type { PhoneConcern } from '@companion/core/phone-reports';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { CallButton } from '@/features/relatives/call-button';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useFormat } from '@/ui/use-format';
import { useNow } from '@/ui/use-now';

import { concernTexts } from './concern-texts';
import { usePhoneStatus } from './queries';

interface Props {
  only?: PhoneConcern;
  folded?: boolean;
}

/** Says what may keep the relative's phone from ringing. When all is well it shows nothing. */
export function PhoneWatch({ only, folded = false }: Props) {
  const { t } = useLingui();
  const relative = useRelative();
  const format = useFormat(relative.timeZone);
  const now = useNow();
  const status = usePhoneStatus().data;
  if (!status) return null;

  const texts = concernTexts({
    name: relative.displayName,
    when: format.moment(status.lastHeardAt ?? now, now),
    city: format.city(),
  });

  const concerns = status.concerns.filter((concern) => !only || concern === only);
  return concerns.map((concern, place) => (
    <Banner
      key={concern}
      tone={concern === 'not_linked' ? 'brand' : 'warning'}
      icon={Smartphone}
      folded={folded || place > 0}
      title={t(texts[concern].title)}
      text={t(texts[concern].advice)}
    >
      {place === 0 && <Remedy concern={concern} />}
    </Banner>
  ));
}

function Remedy({ concern }: { concern: PhoneConcern }) {
  const { t } = useLingui();
  const router = useRouter();

  if (concern !== 'not_linked') return <CallButton variant="secondary" />;
  return <Button label={t`Link the phone`} onPress={() => router.push('/relative/link')} />;
}
