import type { Sliced } from '@/lib/slices';

import { clamp, leftOf, level, topOf, upright, type Box, type Canvas, type Shape } from './canvas';
import { areaShapes, barShapes, boxShapes } from './columns';
import { dotShapes } from './dots';
import type { GuideLayer, Layer, Range } from './layers';
import { drawable, findXRange, findYRange } from './ranges';
import { curveShapes } from './strokes';
import { fitAxis, longestLabel, type Axis } from './ticks';

export interface PlotContent {
  /** Drawn in order, the last on top. */
  readonly layers: readonly Layer[];
  /** Each is found from the layers unless given. */
  readonly xRange?: Range;
  readonly yRange?: Range;
  /** Keeps ticks to whole numbers, for counts and indices. */
  readonly wholeX?: boolean;
  readonly wholeY?: boolean;
}

export interface PlotSize {
  readonly width: number;
  readonly height: number;
  readonly fontSize: number;
}

export interface Label extends Box {
  readonly text: string;
  readonly align: 'center' | 'right';
}

export interface PlotLayout {
  /** Shapes are placed within the canvas; the canvas and the labels within the plot. */
  readonly canvas: Canvas & Box;
  readonly shapes: readonly Shape[];
  readonly labels: readonly Label[];
  readonly xOffset?: string;
  readonly yOffset?: string;
}

/** A tabular figure's width and a line's height, in font sizes. */
const FIGURE_WIDTH = 0.65;
const LINE_HEIGHT = 1.4;
const LABEL_GAP = 6;
const RIGHT_MARGIN = 8;

function isWithin({ min, max }: Range, value: number | undefined): value is number {
  return value !== undefined && value >= min && value <= max;
}

function guideShapes(canvas: Canvas, { x, y }: GuideLayer): Shape[] {
  return [
    ...(isWithin(canvas.x, x) ? [upright(canvas, 'guide', x)] : []),
    ...(isWithin(canvas.y, y) ? [level(canvas, 'guide', y)] : []),
  ];
}

function* shapesOf(canvas: Canvas, layer: Layer): Sliced<Shape[]> {
  switch (layer.kind) {
    case 'curve':
      return curveShapes(canvas, layer);
    case 'area':
      return areaShapes(canvas, layer);
    case 'bars':
      return barShapes(canvas, layer);
    case 'box':
      return boxShapes(canvas, layer);
    case 'guide':
      return guideShapes(canvas, layer);
    default:
      return yield* dotShapes(canvas, layer);
  }
}

/** Each axis runs through 0, or along the bottom or left edge where 0 is out of view. */
function gridShapes(canvas: Canvas, across: Axis, up: Axis): Shape[] {
  const origin = (range: Range): number => (isWithin(range, 0) ? 0 : range.min);
  return [
    ...across.ticks.map(({ value }) => upright(canvas, 'grid', value)),
    ...up.ticks.map(({ value }) => level(canvas, 'grid', value)),
    level(canvas, 'axis', origin(canvas.y)),
    ...(up.ticks.length > 0 ? [upright(canvas, 'axis', origin(canvas.x))] : []),
  ];
}

function labelsOf(canvas: Canvas & Box, across: Axis, up: Axis, size: PlotSize): Label[] {
  const height = LINE_HEIGHT * size.fontSize;
  const below = across.ticks.map(({ value, label }): Label => {
    const width = label.length * FIGURE_WIDTH * size.fontSize + 2;
    const left = clamp(canvas.left + leftOf(canvas, value) - width / 2, 0, size.width - width);
    return { text: label, align: 'center', left, width, top: size.height - height, height };
  });
  const beside = up.ticks.map(({ value, label }): Label => {
    const top = canvas.top + topOf(canvas, value) - height / 2;
    return { text: label, align: 'right', left: 0, width: canvas.left - LABEL_GAP, top, height };
  });
  // A label that was moved in from the edge may have met its neighbour.
  const apart = below.filter(({ left }, at) => at === 0 || left > below[at - 1].left + below[at - 1].width);
  return [...apart, ...beside];
}

/** Turns layers of data into rectangles and labels that Views can draw. */
export function* layOutPlot(content: PlotContent, size: PlotSize): Sliced<PlotLayout> {
  const { layers } = content;
  const figure = FIGURE_WIDTH * size.fontSize;
  const line = LINE_HEIGHT * size.fontSize;
  const hasHeights = !layers.some(({ kind }) => kind === 'box');
  const x = drawable(content.xRange ?? (yield* findXRange(layers)));
  const y = hasHeights ? drawable(content.yRange ?? (yield* findYRange(layers, x))) : { min: 0, max: 1 };

  const top = Math.round(line / 2);
  const height = Math.max(1, Math.floor(size.height - top - 1.5 * line));
  const up = hasHeights ? fitAxis(y, height, () => line + LABEL_GAP, content.wholeY ? 1 : 0) : { ticks: [] };
  const left = Math.ceil(longestLabel(up) * figure) + LABEL_GAP + 2;
  const width = Math.max(1, Math.floor(size.width - left - RIGHT_MARGIN));
  const roomFor = (axis: Axis): number => Math.max(2, longestLabel(axis)) * figure + 2 * LABEL_GAP;
  const across = fitAxis(x, width, roomFor, content.wholeX ? 1 : 0);

  const canvas = { left, top, width, height, x, y };
  let shapes = gridShapes(canvas, across, up);
  for (const layer of layers) {
    yield;
    shapes = shapes.concat(yield* shapesOf(canvas, layer));
  }
  return {
    canvas,
    shapes,
    labels: labelsOf(canvas, across, up, size),
    xOffset: across.offset,
    yOffset: up.offset,
  };
}
