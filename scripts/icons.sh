#!/bin/sh
# Renders every icon from assets/jellyfish.svg. Needs ImageMagick.
set -eu
cd "$(dirname "$0")/../assets"
INK='#0B4F6C'

# mark <size of the jellyfish> <size of the picture> <further options and the file>
mark() {
  size=$1 canvas=$2
  shift 2
  convert -background none jellyfish.svg -resize "$size" -gravity center -extent "${canvas}x$canvas" -depth 8 -strip "$@"
}

mark 860 1024 -background "$INK" -alpha remove -alpha off PNG24:icon.png
# Launchers may crop all but the middle 61%.
mark 620 1024 PNG32:adaptive-icon.png
mark 96 96 -fill white -colorize 100 PNG32:notification-icon.png
# A disc of ink, which reads on the light and the dark ground alike.
mark 760 1024 miff:- | convert -size 1024x1024 xc:none -fill "$INK" -draw 'circle 511.5,511.5 511.5,0' - \
  -composite -resize 600 -depth 8 -strip PNG32:splash-icon.png
convert splash-icon.png -resize 48 -strip PNG32:favicon.png
