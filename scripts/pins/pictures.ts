import { LEVELS } from '../../src/config/model.ts';
import { type Palette, PALETTES } from '../../src/config/theme.ts';
import { LEVEL_SHAPES, SEEN_PATH } from '../../src/providers/ui/level/shapes.ts';
import { SEEN_BADGE } from '../../src/utils/map/labels.ts';
import { LARGEST_PIN } from '../../src/utils/map/pins.ts';

const SIDE = 28;

const picture = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}"
    viewBox="${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;

function seenBadge({ surface, ink }: Palette): string {
  const { radius, edge, glyphScale, glyphMiddle, glyphStroke } = SEEN_BADGE;
  return `<circle r="${radius}" fill="${surface}" stroke="${ink}" stroke-width="${edge}"/>
    <path d="M${-glyphMiddle} ${-glyphMiddle}${SEEN_PATH}" transform="scale(${glyphScale})"
      fill="none" stroke="${ink}" stroke-width="${glyphStroke}"/>`;
}

/** Each pin as SVG, by its file's name. */
export function pinPictures(): Map<string, string> {
  const pictures = new Map<string, string>();
  for (const [scheme, palette] of Object.entries(PALETTES)) {
    for (const level of LEVELS) {
      const { mark, edge } = palette.level[level];
      const path = LEVEL_SHAPES[level](0, 0, LARGEST_PIN.radius);
      pictures.set(
        `${scheme}-${level.toLowerCase()}`,
        picture(`<path d="${path}" fill="${mark}" stroke="${edge}" stroke-width="1.5"/>`),
      );
    }
    pictures.set(`${scheme}-seen`, picture(seenBadge(palette)));
  }
  return pictures;
}
