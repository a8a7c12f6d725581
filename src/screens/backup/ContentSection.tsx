import { useLingui } from '@lingui/react/macro';
import Files from 'lucide-react-native/icons/files';
import Image from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { ACTION_ICONS } from '../../components/button-face/actionIcons';
import { useTimestampText } from '../../components/displays/useTimestampText';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import type { Backup } from '../../features/backup/format/Backup';
import { isVisiblePosition } from '../../features/buttons/buttonLayout';

export function ContentSection({ backup: { buttons, exportedAt, settings } }: { backup: Backup }): ReactNode {
  const { t } = useLingui();
  const exportTime = useTimestampText(Date.parse(exportedAt));
  const buttonCount = buttons.length;
  const hiddenCount = buttons.filter((button) => !isVisiblePosition(button, settings)).length;
  const imageCount = buttons.filter(({ image }) => image.kind === 'gallery').length;
  const widgetCount = buttons.filter(({ action }) => action.type === 'widget').length;

  return (
    <Section title={t`Backup from ${exportTime}`}>
      <RowContent icon={Files} title={t`Pages`} valueText={String(settings.pageCount)} />
      <RowContent
        icon={LayoutGrid}
        title={t`Buttons`}
        valueText={hiddenCount > 0 ? t`${buttonCount} (${hiddenCount} hidden)` : String(buttonCount)}
      />
      {imageCount > 0 && <RowContent icon={Image} title={t`Gallery images`} valueText={String(imageCount)} />}
      {widgetCount > 0 && (
        <RowContent
          icon={ACTION_ICONS.widget}
          title={t`Widgets`}
          valueText={String(widgetCount)}
          description={t`They need Pro, and may need a tap to set up again.`}
        />
      )}
    </Section>
  );
}
