import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

interface Credit {
  title: MessageDescriptor;
  /** Not translated, because some licences prescribe the wording. */
  attribution: string;
  url: string;
}

export const CREDITS: readonly Credit[] = [
  { title: msg`Towns and their names`, attribution: 'GeoNames, CC BY 4.0', url: 'geonames.org' },
  {
    title: msg`Country borders`,
    attribution: '© OpenStreetMap contributors, ODbL',
    url: 'openstreetmap.org/copyright',
  },
  {
    title: msg`German municipalities`,
    attribution: '© GeoBasis-DE / BKG (Daten verändert), GeoNutzV',
    url: 'bkg.bund.de',
  },
  {
    title: msg`Offline country map`,
    attribution: 'Natural Earth, public domain\nworld-atlas, © Michael Bostock, ISC',
    url: 'naturalearthdata.com',
  },
  { title: msg`Country names`, attribution: 'CLDR, © Unicode, Inc., Unicode License', url: 'cldr.unicode.org' },
  { title: msg`Sea level`, attribution: 'EGM96, NGA / NASA, public domain', url: 'earth-info.nga.mil' },
  { title: msg`Icons`, attribution: '© Lucide Contributors, ISC', url: 'lucide.dev' },
];
