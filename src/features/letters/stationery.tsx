import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PetFace } from '@/features/pet';
import { useTheme } from '@/ui/theme';
import { LIGHT_PALETTE, useStationeryPalette } from './palette';

const STRIPE_HEIGHT = 7;
const STRIPE_PITCH = 26;
/** Enough stripe pairs for the widest iPhone. The rest are clipped. */
const STRIPE_PAIR_COUNT = 9;
const STAMP_WIDTH = 56;
const STAMP_HEIGHT = 64;

function createStripePath(offset: number): string {
  return Array.from({ length: STRIPE_PAIR_COUNT }, (_, index) => {
    return `M${(2 * index + offset) * STRIPE_PITCH} 0h16l-7 ${STRIPE_HEIGHT}h-16z`;
  }).join('');
}

/** The striped edge of airmail paper, across the full width of its parent. */
export function AirmailEdge(): ReactElement {
  const { stripes } = useStationeryPalette();
  return (
    <Svg aria-hidden width="100%" height={STRIPE_HEIGHT}>
      {stripes.map((color, index) => (
        <Path key={color} d={createStripePath(index)} fill={color} />
      ))}
    </Svg>
  );
}

/** Drawn in a 24 by 24 box. */
function PawShape({ color }: { color: string }): ReactElement {
  return (
    <G fill={color}>
      <Ellipse cx={3.9} cy={11} rx={2.2} ry={2.9} transform="rotate(-24 3.9 11)" />
      <Ellipse cx={8.8} cy={5.8} rx={2.4} ry={3.3} transform="rotate(-9 8.8 5.8)" />
      <Ellipse cx={15.2} cy={5.8} rx={2.4} ry={3.3} transform="rotate(9 15.2 5.8)" />
      <Ellipse cx={20.1} cy={11} rx={2.2} ry={2.9} transform="rotate(24 20.1 11)" />
      <Path d="M12 11c2.6 0 3.5 2.3 4.9 3.9 1.2 1.4 2 2.5 1.7 4-.4 1.9-2.1 2.5-3.7 2.2-1.2-.2-1.9-.6-2.9-.6s-1.7.4-2.9.6c-1.6.3-3.3-.3-3.7-2.2-.3-1.5.5-2.6 1.7-4C8.5 13.3 9.4 11 12 11z" />
    </G>
  );
}

export function PawPrint({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <PawShape color={useTheme().colors.primary} />
    </Svg>
  );
}

export function WaxSeal({ size }: { size: number }): ReactElement {
  const { seal, sealRim, sealMark } = useStationeryPalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
      {/* Round dots along the circle form the scalloped rim. */}
      <Circle
        cx={26}
        cy={26}
        r={21}
        fill={sealRim}
        stroke={sealRim}
        strokeWidth={10}
        strokeLinecap="round"
        strokeDasharray={[0, (2 * Math.PI * 21) / 16]}
      />
      <Circle cx={26} cy={26} r={19} fill={seal} />
      <G transform="translate(14 14)">
        <PawShape color={sealMark} />
      </G>
    </Svg>
  );
}

/** An opened envelope with its letter showing. Like the pet, it is the same in both themes. */
export function OpenEnvelope({ size }: { size: number }): ReactElement {
  const { paper, envelope, flap, fold, stripes } = LIGHT_PALETTE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
      <G stroke={fold} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M3 22 26 3l23 19v20H3z" fill={fold} />
        <Rect x={10} y={10} width={32} height={30} rx={2.5} fill={paper} />
        <Path d="M16 17h10M16 22h20M16 27h20" stroke={stripes[1]} strokeWidth={1.8} />
        <Path d="m3 22 23 15 23-15v23a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4z" fill={flap} />
        <Path d="M4.5 48 26 33l21.5 15-2.5 1H7z" fill={envelope} />
      </G>
    </Svg>
  );
}

/** A postage stamp with the pet's face, for use on paper. */
export function PetStamp(): ReactElement {
  const { paper, stamp } = useStationeryPalette();
  return (
    <View aria-hidden style={styles.stamp}>
      <Svg width={STAMP_WIDTH} height={STAMP_HEIGHT} style={StyleSheet.absoluteFill}>
        {/* Round dots in the paper's color form the perforation. */}
        <Rect
          width={STAMP_WIDTH}
          height={STAMP_HEIGHT}
          fill={stamp}
          stroke={paper}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray={[0, 8]}
        />
      </Svg>
      <PetFace size={42} />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    width: STAMP_WIDTH,
    height: STAMP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '5deg' }],
  },
});
