import { memo, type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
} from 'react-native';

import { BeachMap } from './beach-map';
import { PILLS_HEIGHT } from './chip-row';
import { Legend } from './legend';
import type { MapProps } from './map-props';
import { useCamera } from './use-camera';
import { ZoomButtons } from './zoom-buttons';
import { layout } from '../base/layout';
import { usePalette } from '../base/use-palette';
import { useSize } from '../base/use-size';
import { ForecastFooter } from '../reading/data-notices';
import { type Bounds, bringIntoView, type Camera, zoomPivot } from '@/utils/map/camera';
import { roomAboveCard } from '@/utils/map/room-above-card';

/** The map takes the free height. With less than this, the page scrolls instead. */
const LEAST_HEIGHT = { px: 216, ofWindow: 0.46, ofWindowBelowSaved: 0.37 };

interface Props extends Omit<MapProps, 'camera'> {
  /** What the camera is to show. */
  frame: Bounds;
  description: string;
  notices: ReactNode;
  saved: ReactNode;
  chips: ReactNode;
  card: ReactNode;
}

const Footer = memo(function Footer(): ReactNode {
  return (
    <View style={layout.gutter}>
      <ForecastFooter />
    </View>
  );
});

/** The camera lives here, so that a pan redraws nothing that is handed in. */
export function MapPanel({ frame, description, notices, saved, chips, card, ...map }: Props): ReactNode {
  const { pins, selected } = map;
  const { sea, line } = usePalette();
  const share = saved ? LEAST_HEIGHT.ofWindowBelowSaved : LEAST_HEIGHT.ofWindow;
  const minHeight = Math.max(LEAST_HEIGHT.px, share * useWindowDimensions().height);
  const [size, measured] = useSize();
  const { camera, update, move } = useCamera(frame, size, PILLS_HEIGHT);
  const [held, setHeld] = useState(false);
  const scroller = useRef<ScrollViewInstance>(null);
  const panel = useRef<ViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const cardBox = useRef<ViewInstance>(null);

  const showSelected = useEffectEvent(() => {
    if (!selected || !cardBox.current) return;
    const room = roomAboveCard({
      panel: panel.current!.getBoundingClientRect(),
      content: content.current!.getBoundingClientRect(),
      map: measured.ref.current!.getBoundingClientRect(),
      card: cardBox.current.getBoundingClientRect(),
      chipsHeight: PILLS_HEIGHT,
    });
    if (!room) return;
    scroller.current?.scrollTo({ y: room.scrollY, animated: false });
    update((before, view) => bringIntoView(before, selected, view, room.band));
  });
  useEffect(() => showSelected(), [selected]);

  const follow = useCallback((next: Camera) => update(() => next), [update]);
  const zoom = useCallback(
    (zoomBy: number) =>
      move((before, view) => {
        const pivot = zoomPivot(
          before,
          view,
          pins.map(({ beach }) => beach),
          selected,
        );
        return { from: pivot, to: pivot, zoomBy };
      }),
    [move, pins, selected],
  );

  return (
    <View ref={panel} style={layout.fill}>
      <ScrollView
        ref={scroller}
        testID="map-page"
        scrollEnabled={!held}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.grow}
      >
        <View ref={content} style={layout.grow}>
          {notices}
          {saved}
          <View style={[styles.stage, { minHeight, backgroundColor: sea, borderColor: line }]}>
            <View
              accessible
              role="img"
              aria-label={description}
              style={[StyleSheet.absoluteFill, styles.map]}
              {...measured}
            >
              {size && camera && (
                <BeachMap
                  {...map}
                  camera={camera}
                  size={size}
                  onMove={move}
                  onHold={setHeld}
                  onCameraChange={follow}
                />
              )}
            </View>
            {chips}
            <ZoomButtons onZoom={zoom} />
          </View>
          <Legend seen={map.seen.length > 0} user={map.user !== undefined} />
          <Footer />
        </View>
      </ScrollView>
      {card && (
        <View ref={cardBox} style={styles.card}>
          {card}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  map: { overflow: 'hidden' },
  card: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
});
