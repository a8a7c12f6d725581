import { useLingui } from '@lingui/react/macro';
import { isEqual } from 'es-toolkit/predicate';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { TextButton } from '../../components/controls/TextButton';
import { DiscardChangesDialog } from '../../components/dialogs/DiscardChangesDialog';
import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { hasInvalidTarget } from '../../features/button-actions/actionTarget';
import { isDisplayType } from '../../features/displays/DisplayType';
import { ACTION_TITLES } from '../../i18n/actionTitles';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { ButtonPreview } from './ButtonPreview';
import { EditorLayout } from './EditorLayout';
import { FormatSection } from './FormatSection';
import { ImageSection } from './ImageSection';
import { LabelField } from './LabelField';
import { TargetField } from './TargetField';

export function ButtonEditorScreen({ navigation, route }: ScreenProps<'ButtonEditor'>): ReactNode {
  const { t } = useLingui();
  const { buttonEditor } = useServices();
  const [draft] = useState(() => buttonEditor.createDraft(route.params.button));
  const { button, isPickingImage } = useStore(draft.store);

  useEffect(() => draft.retainDraft(), [draft]);

  async function closeAfterWrite(write: Promise<boolean>): Promise<void> {
    if (await write) {
      navigation.popTo('Dock');
    }
  }

  return (
    <EditorLayout
      title={t(ACTION_TITLES[button.action.type])}
      preview={<ButtonPreview button={button} />}
      action={
        <TextButton
          variant="plain"
          label={t`Save`}
          isDisabled={isPickingImage || hasInvalidTarget(button.action)}
          onPress={() => void closeAfterWrite(draft.saveDraft())}
        />
      }
    >
      <LabelField button={button} onChange={(label) => draft.updateDraft({ label })} />
      <TargetField draft={draft} />
      {isDisplayType(button.action.type) && (
        <FormatSection
          displayType={button.action.type}
          formatOverrides={button.formatOverrides}
          onChange={(formatOverrides) => draft.updateDraft({ formatOverrides })}
        />
      )}
      {button.action.type !== 'widget' && <ImageSection draft={draft} />}
      <Section footnote={t`On the Dock, hold a button’s label to drag it.`}>
        <LinkRow icon={ListOrdered} title={t`Arrange buttons`} onPress={() => navigation.navigate('ButtonOrder')} />
      </Section>
      <TextButton
        variant="outlined"
        label={t`Clear button`}
        onPress={() => void closeAfterWrite(buttonEditor.clearButton(button.id))}
      />
      <DiscardChangesDialog hasChanges={!isEqual(button, draft.store.getInitialState().button)} />
    </EditorLayout>
  );
}
