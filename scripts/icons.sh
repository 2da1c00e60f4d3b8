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

# For the web app on a home screen. A mask may crop all but a circle of 80%.
mkdir -p ../public/icons
for size in 192 512; do convert splash-icon.png -resize "$size" -strip "PNG32:../public/icons/$size.png"; done
mark 350 512 -background "$INK" -alpha remove -alpha off PNG24:../public/icons/maskable.png
convert icon.png -resize 180 -strip PNG24:../public/icons/apple-touch.png
