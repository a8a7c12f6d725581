import { createContext } from 'react';

import type { Size } from '../../features/buttons/gridLayout';

/** Limits each descendant `FittedValue` to either this width or this glyph height, so that a badge does not overlap it. */
export const ValueClearanceContext = createContext<Size | null>(null);
