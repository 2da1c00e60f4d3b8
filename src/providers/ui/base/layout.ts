import { StyleSheet } from 'react-native';

import { PAGE_MAX_WIDTH, RADIUS, SPACE } from '@/config/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  column: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  gutter: { paddingHorizontal: SPACE.l },
  stack: { gap: SPACE.m },
  tight: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.m },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    rowGap: SPACE.xs,
  },
  apart: { justifyContent: 'space-between' },
  sheet: { borderTopLeftRadius: RADIUS.block, borderTopRightRadius: RADIUS.block },
  card: { borderRadius: RADIUS.control, borderWidth: 1, padding: SPACE.m, gap: SPACE.s },
});
