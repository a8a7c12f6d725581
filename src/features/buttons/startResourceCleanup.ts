import { difference } from 'es-toolkit/array';

import type { ErrorReporter } from '../notices/createErrorReporter';

import type { Button } from './Button';
import type { ButtonService } from './createButtonService';

/** A kind of resource outside the database to which buttons refer by id, such as image files. */
interface ButtonResources<Id> {
  /** Returns null if `button` has no resource of this kind. */
  getResourceId: (button: Button) => Id | null;
  listResourceIds: () => Promise<Id[]>;
  deleteResource: (id: Id) => Promise<void>;
}

interface Dependencies {
  buttons: ButtonService;
  errors: ErrorReporter;
}

/**
 * Deletes each resource once no stored or retained button refers to it, and those that an earlier process orphaned.
 * Call it after every `loadState`, so that a stored undo has retained its buttons.
 */
export async function startResourceCleanup<Id>(
  { getResourceId, listResourceIds, deleteResource }: ButtonResources<Id>,
  { buttons, errors }: Dependencies,
): Promise<void> {
  const trackedIds = new Set<Id>();

  function listReferencedIds(): Id[] {
    return buttons
      .listReferencedButtons()
      .map(getResourceId)
      .filter((id) => id !== null);
  }

  function deleteUnreferencedResources(): void {
    for (const id of difference([...trackedIds], listReferencedIds())) {
      trackedIds.delete(id);
      void errors.runGuarded(() => deleteResource(id));
    }
  }

  function trackIds(ids: Id[]): void {
    ids.forEach((id) => trackedIds.add(id));
    // Deferred, so that a resource survives being released and retained again in one synchronous step.
    queueMicrotask(deleteUnreferencedResources);
  }

  buttons.store.subscribe(() => trackIds(listReferencedIds()));
  buttons.retentionStore.subscribe(() => trackIds(listReferencedIds()));
  trackIds(buttons.mayHaveUnreadableButtons() ? listReferencedIds() : await listResourceIds());
}
