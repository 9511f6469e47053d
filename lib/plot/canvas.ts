import type { Point, Range } from './layers';

/** The area inside the axes: its size in pixels, and the ranges that it shows. */
export interface Canvas {
  readonly width: number;
  readonly height: number;
  readonly x: Range;
  readonly y: Range;
}

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** What one View draws. */
export interface Shape extends Box {
  readonly look: 'grid' | 'axis' | 'guide' | 'stroke' | 'shade' | 'solid' | 'outlined' | 'dot' | 'mark';
  /** Radians, clockwise about its centre. */
  readonly angle?: number;
  readonly series?: number;
}

export function leftOf({ width, x: { min, max } }: Canvas, x: number): number {
  return ((x - min) / (max - min)) * width;
}

export function topOf({ height, y: { min, max } }: Canvas, y: number): number {
  return ((max - y) / (max - min)) * height;
}

export function pointAt({ width, height, x, y }: Canvas, left: number, top: number): Point {
  return { x: x.min + (left / width) * (x.max - x.min), y: y.max - (top / height) * (y.max - y.min) };
}

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function upright(canvas: Canvas, look: Shape['look'], x: number): Shape {
  return { look, left: leftOf(canvas, x) - 0.5, top: 0, width: 1, height: canvas.height };
}

export function level(canvas: Canvas, look: Shape['look'], y: number): Shape {
  return { look, left: 0, top: topOf(canvas, y) - 0.5, width: canvas.width, height: 1 };
}
