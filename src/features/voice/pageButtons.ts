import { range } from 'es-toolkit/math';

import type { Button } from '../buttons/Button';
import { findButton } from '../buttons/buttonLayout';
import type { ButtonService } from '../buttons/createButtonService';
import type { SettingsService } from '../settings/createSettingsService';

import type { VoiceTexts } from './VoiceTexts';

export interface PageDependencies {
  buttons: ButtonService;
  settings: SettingsService;
  texts: VoiceTexts;
}

/** Returns one entry for each visible slot of the page; undefined for an empty one. */
export function listPageButtons({ buttons, settings }: PageDependencies, pageIndex: number): (Button | undefined)[] {
  return range(settings.store.getState().buttonsPerPage).map((slotIndex) =>
    findButton(buttons.store.getState().buttons, { pageIndex, slotIndex }),
  );
}

/** Returns one label for each visible slot of the page; empty for an empty one. */
export function listPageLabels(dependencies: PageDependencies, pageIndex: number): string[] {
  const { speedUnit } = dependencies.settings.store.getState();
  return listPageButtons(dependencies, pageIndex).map((button) =>
    button ? dependencies.texts.getButtonLabel(button, speedUnit) : '',
  );
}
