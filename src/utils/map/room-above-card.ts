import type { Band } from './camera.ts';
import { clamp } from './projection.ts';

/** With less of the map than this above the card, the page scrolls to show more. */
const ENOUGH = 160;

/** Each as it lies on the screen. `content` scrolls within `panel`, and the card lies over both. */
interface Boxes {
  panel: Band;
  content: Band;
  map: Band;
  card: Band;
  chipsHeight: number;
}

/** Where to scroll the page, and the band of the map that is then in sight. None if the card leaves none. */
export function roomAboveCard(boxes: Boxes): { scrollY: number; band: Band } | undefined {
  const { panel, content, map, card, chipsHeight } = boxes;
  const scrolled = panel.top - content.top;
  const bandAt = (scrollY: number): Band => {
    const mapTop = map.top + scrolled - scrollY;
    return {
      top: Math.max(chipsHeight, panel.top - mapTop),
      bottom: Math.min(map.bottom - map.top, card.top - mapTop),
    };
  };
  const heightOf = ({ top, bottom }: Band): number => bottom - top;

  const scrollY =
    heightOf(bandAt(scrolled)) >= ENOUGH
      ? scrolled
      : clamp(map.top + chipsHeight - content.top, 0, heightOf(content) - heightOf(panel));
  const band = bandAt(scrollY);
  return heightOf(band) > 0 ? { scrollY, band } : undefined;
}
