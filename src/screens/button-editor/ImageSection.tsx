import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { hasLiveValue } from '../../components/button-face/hasLiveValue';
import { RadioGroup } from '../../components/rows/RadioGroup';
import { Section } from '../../components/rows/Section';
import type { ButtonImage } from '../../features/buttons/Button';
import type { ButtonAction } from '../../features/buttons/ButtonAction';
import type { ButtonDraft } from '../../features/buttons/createButtonDraft';

import { IconPickerDialog } from './IconPickerDialog';

function getDefaultImageTitle(action: ButtonAction): MessageDescriptor {
  if (hasLiveValue(action)) {
    return msg`No image`;
  }
  return 'packageName' in action ? msg`App icon` : msg`Default icon`;
}

export function ImageSection({ draft }: { draft: ButtonDraft }): ReactNode {
  const { t } = useLingui();
  const { button, isPickingImage } = useStore(draft.store);
  const [isIconPickerOpen, setIsIconPickerOpen] = useState(false);

  function selectImageKind(kind: ButtonImage['kind']): void {
    switch (kind) {
      case 'default':
        draft.updateDraft({ image: { kind } });
        break;
      case 'icon':
        setIsIconPickerOpen(true);
        break;
      case 'gallery':
        void draft.pickGalleryImage();
    }
  }

  return (
    <Section title={t`Image`}>
      <RadioGroup
        choices={[
          { value: 'default', label: t(getDefaultImageTitle(button.action)) },
          { value: 'icon', label: t`Built-in icon` },
          {
            value: 'gallery',
            label: t`Gallery image`,
            description: isPickingImage ? t`Loading image…` : undefined,
            isDisabled: isPickingImage,
          },
        ]}
        value={button.image.kind}
        onChange={selectImageKind}
      />
      {isIconPickerOpen && (
        <IconPickerDialog
          selectedIconName={button.image.kind === 'icon' ? button.image.iconName : null}
          onSelect={(iconName) => {
            setIsIconPickerOpen(false);
            draft.updateDraft({ image: { kind: 'icon', iconName } });
          }}
          onDismiss={() => setIsIconPickerOpen(false)}
        />
      )}
    </Section>
  );
}
