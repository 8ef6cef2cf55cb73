import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';

import { SimplePage } from './simple-page';
import { SimpleText } from './simple-text';

interface Props {
  header: ReactNode;
  icon: LucideIcon;
  title: string;
  text: string;
}

export function MessageView({ header, icon, title, text }: Props) {
  return (
    <SimplePage header={header}>
      <Column center>
        <Icon icon={icon} tone="brand" size={56} />
      </Column>
      <SimpleText role="heading" variant="title">
        {title}
      </SimpleText>
      <SimpleText>{text}</SimpleText>
    </SimplePage>
  );
}
