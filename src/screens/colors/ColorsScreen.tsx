import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { SetupHeader } from '../../components/layout/SetupHeader';
import { SetupScreenFrame } from '../../components/layout/SetupScreenFrame';
import { Section } from '../../components/rows/Section';
import { COLOR_ELEMENTS } from '../../features/theme/ThemeColors';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { ColorPreview } from './ColorPreview';
import { ColorRow } from './ColorRow';
import { PreviewLayout } from './PreviewLayout';
import { ResetColorsButton } from './ResetColorsButton';
import { ThemeTabs } from './ThemeTabs';

export function ColorsScreen({ navigation }: ScreenProps<'Colors'>): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const [themeName, setThemeName] = useState(services.theme.store.getState().themeName);
  const colors = useStore(services.colors.store, (state) => state[themeName]);

  return (
    <SetupScreenFrame header={<SetupHeader title={t`Colours`} action={<ResetColorsButton themeName={themeName} />} />}>
      <PreviewLayout
        preview={
          <>
            <ThemeTabs value={themeName} onChange={setThemeName} />
            <ColorPreview themeName={themeName} colors={colors} />
          </>
        }
      >
        <Section
          footnote={t`Buttons show your colours exactly. Elsewhere, text that would be hard to read is adjusted.`}
        >
          {COLOR_ELEMENTS.map((element) => (
            <ColorRow
              key={element}
              colors={colors}
              element={element}
              onPress={() => navigation.navigate('ColorEditor', { themeName, element })}
            />
          ))}
        </Section>
      </PreviewLayout>
    </SetupScreenFrame>
  );
}
