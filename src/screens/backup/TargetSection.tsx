import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import type { ButtonTarget } from '../../features/backup/summarizeBackup';

import { useButtonNames } from './useButtonNames';

interface Props {
  icon: LucideIcon;
  title: string;
  targets: ButtonTarget[];
}

/** Shows each target beside its button's name, because a label need not match its target. */
export function TargetSection({ icon, title, targets }: Props): ReactNode {
  const buttonNames = useButtonNames(targets.map(({ button }) => button));

  return (
    targets.length > 0 && (
      <Section title={title}>
        {targets.map(({ address }, index) => (
          <RowContent key={index} icon={icon} title={address} description={buttonNames[index]} />
        ))}
      </Section>
    )
  );
}
