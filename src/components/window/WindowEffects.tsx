import { useKeepAwake } from './useKeepAwake';

/** Applies the state that belongs to the activity's window. A recreated activity mounts it again. */
export function WindowEffects(): null {
  useKeepAwake();
  return null;
}
