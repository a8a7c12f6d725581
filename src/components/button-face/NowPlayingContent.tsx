import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Size } from '../../features/buttons/gridLayout';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../text/AppText';

const TITLE_LINE_HEIGHT = 26;
const ARTIST_LINE_HEIGHT = 20;

interface Props {
  maxSize: Size;
  /** Shown while no player reports a title. */
  fallback: ReactNode;
}

/** The active player's title and, where it fits, the artist. Long text ends in an ellipsis and never scrolls. */
export function NowPlayingContent({ maxSize, fallback }: Props): ReactNode {
  const { media } = useServices();
  const title = useStore(media.store, (state) => state.session?.title);
  const artist = useStore(media.store, (state) => state.session?.artist);
  if (!title) {
    return fallback;
  }

  const isArtistShown = Boolean(artist) && maxSize.height >= TITLE_LINE_HEIGHT + ARTIST_LINE_HEIGHT;
  const titleHeight = maxSize.height - (isArtistShown ? ARTIST_LINE_HEIGHT : 0);
  const titleLineCount = titleHeight >= 2 * TITLE_LINE_HEIGHT ? 2 : 1;

  return (
    <View style={{ width: maxSize.width }}>
      <AppText color="accent" allowFontScaling={false} numberOfLines={titleLineCount} style={styles.title}>
        {title}
      </AppText>
      {isArtistShown && (
        <AppText allowFontScaling={false} numberOfLines={1} style={styles.artist}>
          {artist}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: TITLE_LINE_HEIGHT, fontWeight: '700', textAlign: 'center' },
  artist: { fontSize: 17, lineHeight: ARTIST_LINE_HEIGHT, textAlign: 'center' },
});
