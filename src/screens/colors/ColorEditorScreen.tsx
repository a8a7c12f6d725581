import { useLingui } from '@lingui/react/macro';
import { lazy, useState, type ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { TextField } from '../../components/controls/TextField';
import { DiscardChangesDialog } from '../../components/dialogs/DiscardChangesDialog';
import { OptionalContent } from '../../components/layout/OptionalContent';
import { SetupHeader } from '../../components/layout/SetupHeader';
import { SetupScreenFrame } from '../../components/layout/SetupScreenFrame';
import { parseHexColor } from '../../features/theme/parseHexColor';
import { DEFAULT_COLORS } from '../../features/theme/ThemeColors';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { ColorPreview } from './ColorPreview';
import { ColorSuggestions } from './ColorSuggestions';
import { ELEMENT_TITLES } from './colorTitles';
import { ContrastStatus } from './ContrastStatus';
import { PreviewLayout } from './PreviewLayout';
import { useColorDraft } from './useColorDraft';

const HsvSliders = lazy(() => import('./HsvSliders'));

export function ColorEditorScreen({ navigation, route }: ScreenProps<'ColorEditor'>): ReactNode {
  const { themeName, element } = route.params;
  const { t } = useLingui();
  const { colors } = useServices();
  const [initialColors] = useState(colors.store.getState()[themeName]);
  const draft = useColorDraft(initialColors[element]);
  // Incomplete text is normal while typing, so it is an error only once Save has rejected it.
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const draftColors = { ...initialColors, [element]: draft.hexColor };
  const defaultColor = DEFAULT_COLORS[themeName][element];

  async function saveColor(): Promise<void> {
    if (!parseHexColor(draft.hexText)) {
      setRejectedText(draft.hexText);
    } else if (await colors.updateColors(themeName, { [element]: draft.hexColor })) {
      navigation.popTo('Colors');
    }
  }

  const saveButton = <TextButton variant="plain" label={t`Save`} onPress={() => void saveColor()} />;

  return (
    <SetupScreenFrame header={<SetupHeader title={t(ELEMENT_TITLES[element])} action={saveButton} />}>
      <PreviewLayout
        preview={
          <>
            <ColorPreview themeName={themeName} colors={draftColors} />
            <ContrastStatus colors={draftColors} element={element} />
          </>
        }
      >
        <TextField
          label={t`Hex code`}
          value={draft.hexText}
          errorMessage={
            draft.hexText === rejectedText ? t`Enter 3 or 6 characters from 0–9 and A–F, such as #FFB347.` : undefined
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          selectTextOnFocus
          onChangeText={draft.changeText}
        />
        <OptionalContent>
          <HsvSliders target={draft.sliderTarget} onChange={draft.changeSliderColor} />
        </OptionalContent>
        <ColorSuggestions onSelect={draft.changeText} />
        <TextButton
          variant="outlined"
          label={t`Use the default colour`}
          isDisabled={draft.hexText === defaultColor}
          onPress={() => draft.changeText(defaultColor)}
        />
      </PreviewLayout>
      <DiscardChangesDialog hasChanges={draft.hexColor !== initialColors[element]} />
    </SetupScreenFrame>
  );
}
