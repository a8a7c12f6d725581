import { isPlainObject } from 'es-toolkit/predicate';
import { nanoid } from 'nanoid/non-secure';

import type { DisplayFormats } from '../settings/Settings';

import type { ButtonAction } from './ButtonAction';
import { ICON_NAMES, type IconName } from './IconName';

/** Both indexes start at 0. */
export interface SlotPosition {
  pageIndex: number;
  slotIndex: number;
}

/** `default` stands for the app's icon, or for the built-in icon of the action type. */
export type ButtonImage =
  { kind: 'default' } | { kind: 'icon'; iconName: IconName } | { kind: 'gallery'; imageId: string };

export interface Button extends SlotPosition {
  id: string;
  action: ButtonAction;
  /** Null stands for the action's default label, which follows the interface language. */
  label: string | null;
  image: ButtonImage;
  formatOverrides: Partial<DisplayFormats>;
  updatedAtMs: number;
}

/** Returns a new button with the default label and image. */
export function createButton(action: ButtonAction, { pageIndex, slotIndex }: SlotPosition): Button {
  return {
    id: nanoid(),
    pageIndex,
    slotIndex,
    action,
    label: null,
    image: { kind: 'default' },
    formatOverrides: {},
    updatedAtMs: Date.now(),
  };
}

/** Returns null unless the button shows a gallery image. */
export function getImageId({ image }: Button): string | null {
  return image.kind === 'gallery' ? image.imageId : null;
}

export function isButtonImage(value: unknown): value is ButtonImage {
  if (!isPlainObject(value)) {
    return false;
  }
  return (
    value.kind === 'default' ||
    (value.kind === 'icon' && ICON_NAMES.some((iconName) => iconName === value.iconName)) ||
    (value.kind === 'gallery' && typeof value.imageId === 'string')
  );
}
