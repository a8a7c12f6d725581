import { useCallback, useState } from 'react';

import { parseHexColor } from '../../features/theme/parseHexColor';

interface ColorDraft {
  /** The last valid colour, as `#RRGGBB`. */
  hexColor: string;
  /** The text of the hex field, which can be incomplete. */
  hexText: string;
  /** The last colour that did not come from the sliders. */
  sliderTarget: { hexColor: string };
  changeText: (text: string) => void;
  changeSliderColor: (hexColor: string) => void;
}

/** Synchronizes the hex field and the sliders while a colour is edited. */
export function useColorDraft(initialColor: string): ColorDraft {
  const [hexColor, setHexColor] = useState(initialColor);
  const [hexText, setHexText] = useState(initialColor);
  const [sliderTarget, setSliderTarget] = useState({ hexColor: initialColor });

  function changeText(text: string): void {
    setHexText(text);
    const parsedColor = parseHexColor(text);
    if (parsedColor) {
      setHexColor(parsedColor);
      setSliderTarget({ hexColor: parsedColor });
    }
  }

  const changeSliderColor = useCallback((sliderColor: string) => {
    setHexColor(sliderColor);
    setHexText(sliderColor);
  }, []);

  return { hexColor, hexText, sliderTarget, changeText, changeSliderColor };
}
