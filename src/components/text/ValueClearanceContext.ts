import { createContext } from 'react';

import type { Size } from '../../features/buttons/gridLayout';

/** Makes each `FittedValue` below keep to either this width or this glyph height, to stay clear of a covered corner. */
export const ValueClearanceContext = createContext<Size | null>(null);
