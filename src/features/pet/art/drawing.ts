export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

/** A linear gradient runs from top to bottom. A radial one runs from the center outward. */
export interface Gradient {
  kind: 'linear' | 'radial';
  stops: readonly { offset: number; color: string; opacity?: number }[];
}

/** The attributes of an SVG path. Strokes have round caps and joins. */
export interface Shape {
  d: string;
  fill?: string | Gradient;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

export interface Drawing {
  /** The bounds of `shapes`. iOS allocates a bitmap of this size, so it should be tight. */
  box: Box;
  shapes: readonly Shape[];
}

export function createEllipsePath(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

/** A four-pointed star. */
export function createSparklePath(x: number, y: number, radius: number): string {
  const inset = radius * 0.14;
  return (
    `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}` +
    `Q${x + inset} ${y + inset} ${x} ${y + radius}Q${x - inset} ${y + inset} ${x - radius} ${y}` +
    `Q${x - inset} ${y - inset} ${x} ${y - radius}Z`
  );
}

export function createHalo(x: number, y: number, radius: number, color: string): Shape {
  const stops = [
    { offset: 0.35, color, opacity: 0.7 },
    { offset: 1, color, opacity: 0 },
  ];
  return { d: createEllipsePath(x, y, radius), fill: { kind: 'radial', stops } };
}

/** Applies the SVG `transform` outside any transform that `shape` already has. */
export function transformShape(shape: Shape, transform: string): Shape {
  return { ...shape, transform: `${transform} ${shape.transform ?? ''}`.trim() };
}
