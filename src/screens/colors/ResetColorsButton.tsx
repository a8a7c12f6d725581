import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { TextButton } from '../../components/controls/TextButton';
import { useConfirmation } from '../../components/dialogs/useConfirmation';
import { DEFAULT_COLORS, type ThemeName } from '../../features/theme/ThemeColors';
import { useServices } from '../../services/ServicesContext';

export function ResetColorsButton({ themeName }: { themeName: ThemeName }): ReactNode {
  const { t } = useLingui();
  const { colors } = useServices();
  const isDefault = useStore(colors.store, (state) => shallow(state[themeName], DEFAULT_COLORS[themeName]));
  const { requestConfirmation, confirmationDialog } = useConfirmation({
    title: themeName === 'day' ? t`Reset the day colours?` : t`Reset the night colours?`,
    message: t`All six colours return to their defaults.`,
    confirmLabel: t`Reset colours`,
  });

  function resetColors(): void {
    void colors.updateColors(themeName, DEFAULT_COLORS[themeName]);
  }

  return (
    <>
      <TextButton
        variant="plain"
        label={t`Reset`}
        isDisabled={isDefault}
        onPress={() => requestConfirmation(resetColors)}
      />
      {confirmationDialog}
    </>
  );
}
