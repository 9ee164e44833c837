import type { ColorScheme } from '@/constants/design-tokens';

import type { CloseUp } from '../animations/types';
import type { Appearance } from '../appearance';
import type { Part } from '../frame';
import type { Palette } from '../palette';
import type { SideName } from '../rig/skeleton';
import type { Paint, PhaseRange } from '../types';
import { createStroke, mixColors } from './paint';

/** A layer whose path is one of the paths of `part`. */
export type PartLayer = { part: Part; pathName: string; paint: Paint; phaseRange?: PhaseRange };

export type BodyStyle = {
  appearance: Appearance;
  palette: Palette;
  scheme: ColorScheme;
  /** From 0 to 1: how much darker the left limbs are, being farther away or underneath. */
  farShade: number;
  /** The camera is behind the figure, so the face is not drawn. */
  isRearView: boolean;
  showsLap: boolean;
  barefoot: boolean;
  detail: CloseUp['detail'];
};

const CHEEK_COLOR = '#E0604F';
const FINGER_WIDTH = 1.55;

/** Layers for the paths of `part`, in the order of `paints`. */
export function bindPaints(part: Part, paints: Record<string, Paint>): PartLayer[] {
  return Object.keys(paints).map((pathName) => ({ part, pathName, paint: paints[pathName]! }));
}

function getShade(side: SideName, style: BodyStyle): number {
  return side === 'left' ? style.farShade : 0;
}

function getSkinColors(side: SideName, style: BodyStyle): { skin: string; line: string } {
  const { skin, skinShade, eyes } = style.appearance;
  const shade = getShade(side, style);
  return {
    skin: mixColors(skin, skinShade, shade * 0.6),
    line: mixColors(skinShade, eyes, shade * 0.12),
  };
}

function createDigitPaints(skin: string, line: string): Record<string, Paint> {
  const paints: Record<string, Paint> = {};
  for (let index = 0; index < 5; index++) {
    paints[`outline${index}`] = createStroke(line, 0.36);
    paints[`digit${index}`] = { fill: skin };
  }
  return paints;
}

export function createLegLayers(side: SideName, style: BodyStyle): PartLayer[] {
  const { palette, showsLap } = style;
  const shade = getShade(side, style);
  const { skin, line } = getSkinColors(side, style);
  const foot = style.barefoot
    ? bindPaints(
        { kind: 'bareFoot', side },
        {
          skin: { fill: skin },
          ankleBone: createStroke(line, 0.25),
          ...createDigitPaints(skin, line),
        },
      )
    : bindPaints(
        { kind: 'shoe', side },
        {
          sole: { fill: palette.sole },
          shoe: { fill: mixColors(palette.shoe, palette.shoeShade, shade) },
        },
      );
  const leg: Part = { kind: showsLap ? 'legWithLap' : 'leg', side };
  return [
    ...bindPaints(leg, { ankle: { fill: skin } }),
    ...foot,
    ...bindPaints(leg, {
      trousers: { fill: mixColors(palette.trousers, palette.trousersShade, shade) },
      ...(showsLap && { lap: { fill: palette.trousersLight } }),
    }),
  ];
}

export function createPelvisLayers({ palette }: BodyStyle): PartLayer[] {
  return bindPaints({ kind: 'pelvis' }, { trousers: { fill: palette.trousers } });
}

export function createUpperArmLayers(side: SideName, style: BodyStyle): PartLayer[] {
  const { shirt, shirtShade } = style.appearance;
  return [
    ...bindPaints({ kind: 'upperArm', side }, { skin: { fill: getSkinColors(side, style).skin } }),
    ...bindPaints(
      { kind: 'sleeve', side },
      {
        sleeveShadow: { fill: shirtShade },
        sleeve: { fill: mixColors(shirt, shirtShade, getShade(side, style) * 0.8) },
      },
    ),
  ];
}

export function createForearmLayers(side: SideName, style: BodyStyle): PartLayer[] {
  const { skin, line } = getSkinColors(side, style);
  const forearm = [
    ...bindPaints({ kind: 'forearmShadow', side }, { shadow: { fill: line } }),
    ...bindPaints({ kind: 'forearm', side }, { skin: { fill: skin } }),
  ];
  if (style.detail === 'hands') {
    const paints = {
      palm: { fill: skin },
      palmCreases: createStroke(line, 0.2),
      ...createDigitPaints(skin, line),
      fingertips: createStroke(line, 0.2),
    };
    return [...forearm, ...bindPaints({ kind: 'detailedHand', side }, paints)];
  }
  const hand: Part = { kind: 'hand', side };
  return [
    ...forearm,
    // The wider stroke shows between the fingers and separates them.
    ...bindPaints(hand, { fingers: createStroke(line, FINGER_WIDTH + 0.4) }),
    ...bindPaints(hand, { fingers: createStroke(skin, FINGER_WIDTH), palm: { fill: skin } }),
  ];
}

function createFaceLayers({ appearance, detail }: BodyStyle, lineWidth: number): PartLayer[] {
  const { skin, skinShade, eyes, brows, lips } = appearance;
  return bindPaints(
    { kind: detail === 'face' ? 'detailedFace' : 'face' },
    {
      cheeks: { fill: mixColors(skin, CHEEK_COLOR, 0.2) },
      creases: createStroke(skinShade, lineWidth * 1.1),
      eyes: { fill: eyes },
      glints: { fill: '#FFFFFF' },
      eyelids: createStroke(eyes, lineWidth),
      brows: createStroke(brows, 0.52),
      lips: createStroke(lips, 0.36, lips),
      mouthOpening: { fill: eyes },
    },
  );
}

/** The shirt, the neck and the head. */
export function createTorsoLayers(style: BodyStyle): PartLayer[] {
  const { appearance, scheme, detail, isRearView } = style;
  const { skin, skinShade, shirt, shirtShade } = appearance;
  const { base: hairColor, sheen } = appearance.hair[scheme];
  const head: Part = { kind: 'head' };
  const hair: Part = { kind: 'hair' };
  const lineWidth = detail === 'face' ? 0.32 : 0.5;
  const shirtLayers = bindPaints(
    { kind: 'shirt' },
    { shirt: { fill: shirt }, shade: { fill: mixColors(shirt, shirtShade, 0.55) } },
  );
  const backHairLayers = [
    ...(scheme === 'dark' ? bindPaints(hair, { backHair: createStroke(sheen, 0.9) }) : []),
    ...bindPaints(hair, { backHair: { fill: hairColor } }),
  ];
  const innerLayers = isRearView
    ? [
        ...bindPaints(head, { skin: { fill: mixColors(skin, skinShade, 0.6) } }),
        ...bindPaints({ kind: 'neck' }, { skin: { fill: skin } }),
        ...shirtLayers,
        ...backHairLayers,
      ]
    : [
        ...shirtLayers,
        ...backHairLayers,
        ...bindPaints({ kind: 'neck' }, { skin: { fill: skin }, shade: { fill: skinShade } }),
        ...bindPaints(head, { skin: { fill: skin } }),
        ...createFaceLayers(style, lineWidth),
      ];
  return [
    ...innerLayers,
    ...bindPaints(hair, { hair: { fill: hairColor } }),
    ...bindPaints(
      { kind: 'strands' },
      { strands: createStroke(mixColors(hairColor, sheen, 0.75), lineWidth) },
    ),
    ...bindPaints(head, { ears: { fill: skin } }),
    ...bindPaints({ kind: 'earFolds' }, { earFolds: createStroke(skinShade, lineWidth) }),
  ];
}
