import type { Relative } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

export function RelativeSection({ relative }: { relative: Relative }) {
  const { t } = useLingui();
  const { push } = useRouter();
  const name = relative.displayName;

  return (
    <>
      <Section title={t`For the doctor`}>
        <RowGroup>
          <Row icon={FileText} title={t`Doctor summary`} onPress={() => push('/summary')} />
          <Row icon={IdCard} title={t`Health card`} onPress={() => push('/health-card')} />
        </RowGroup>
      </Section>
      <Section title={name}>
        <RowGroup>
          <Row icon={UserPen} title={t`Details`} onPress={() => push('/relative/edit')} />
          <Row
            icon={Smartphone}
            title={t`${name}'s phone`}
            detail={relative.phoneLinkedAt ? t`Linked` : t`Not linked`}
            onPress={() => push('/relative/phone')}
          />
          <Row icon={Users} title={t`Care circle`} onPress={() => push('/circle')} />
        </RowGroup>
      </Section>
    </>
  );
}

export function NoRelativeSection() {
  const { t } = useLingui();
  const { push } = useRouter();

  return (
    <Section title={t`People you look after`}>
      <RowGroup>
        <Row icon={UserPlus} title={t`Add a relative`} onPress={() => push('/relative/new')} />
        <Row icon={Users} title={t`Join with an invitation`} onPress={() => push('/join')} />
      </RowGroup>
    </Section>
  );
}
