import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

const ARMS = 'M42 62l-9 13M47 63l-6 19M52 64l-3 15M57 64l-1 23M63 64l1 17M68 64l4 22M73 63l6 16M78 62l9 13';
const BLUE_BUTTONS = 'M29 79h.1M38 87h.1M55 93h.1M73 92h.1M91 79h.1M48 83h.1M82 84h.1M64 84h.1';
const WHITE_BUTTONS = 'M34 72h.1M42 79h.1M56 83h.1M71 81h.1M86 72h.1';
const FISH = 'M88 102q6-5 13-1l4-3v8l-4-3q-7 4-13-1ZM15 98q5-4 10-1l3-2v6l-3-2q-5 3-10-1Z';

/** A flat yellow disc with an orange dome, eight short arms tipped with buttons, and small fish. */
export function Cotylorhiza(): ReactElement {
  return (
    <G>
      <Path d={ARMS} stroke="#D9C690" strokeWidth={8} />
      <Path d={BLUE_BUTTONS} stroke="#7D7BF0" strokeWidth={5.5} />
      <Path d={WHITE_BUTTONS} stroke="#FFFFFF" strokeWidth={3.5} />
      <Ellipse cx={60} cy={54} rx={47} ry={14} fill="#C39A45" />
      <Ellipse cx={60} cy={50} rx={46} ry={14} fill="#EFD58A" />
      <Path d="M39 47c0-14 9-23 21-23s21 9 21 23c-9 7-33 7-42 0Z" fill="#F0922B" />
      <Path d="M47 39q2-7 9-9" stroke="#FBC679" strokeWidth={2.5} />
      <Path d={FISH} fill="#8FC1D8" />
    </G>
  );
}
