import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { TextButton } from '../../components/controls/TextButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { SetupHeader, SetupScreenFrame } from '../../components/layout/SetupScreen';
import { Section } from '../../components/rows/Section';
import { COLOR_ELEMENTS, DEFAULT_COLORS, type ThemeName } from '../../features/theme/ThemeColors';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { ColorPreview } from './ColorPreview';
import { ColorRow } from './ColorRow';
import { PreviewLayout } from './PreviewLayout';
import { ThemeTabs } from './ThemeTabs';

function ResetButton({ themeName }: { themeName: ThemeName }): ReactNode {
  const { t } = useLingui();
  const { colors } = useServices();
  const isDefault = useStore(colors.store, (state) => shallow(state[themeName], DEFAULT_COLORS[themeName]));
  const [isConfirming, setIsConfirming] = useState(false);

  function resetColors(): void {
    setIsConfirming(false);
    void colors.updateColors(themeName, DEFAULT_COLORS[themeName]);
  }

  return (
    <>
      <TextButton variant="plain" label={t`Reset`} isDisabled={isDefault} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={themeName === 'day' ? t`Reset the day colours?` : t`Reset the night colours?`}
          message={t`All six colours return to their defaults.`}
          confirmLabel={t`Reset colours`}
          onConfirm={resetColors}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ColorsScreen({ navigation }: ScreenProps<'Colors'>): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const [themeName, setThemeName] = useState(services.theme.store.getState().themeName);
  const colors = useStore(services.colors.store, (state) => state[themeName]);

  return (
    <SetupScreenFrame header={<SetupHeader title={t`Colours`} action={<ResetButton themeName={themeName} />} />}>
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
