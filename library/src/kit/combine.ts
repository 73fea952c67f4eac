import { offset, subtract as subtractOne, type Region } from '@pressleaf/core';
import { move } from './transforms';

const ARC_TOLERANCE = 0.003;

export const subtract = (shape: Region, ...cutters: Region[]): Region => subtractOne(shape, cutters.flat());

/** A negative distance shrinks. */
export const grow = (shape: Region, distance: number): Region => offset(shape, distance, ARC_TOLERANCE);

/** Rounds tips and corners, and removes whatever is thinner than twice the radius. */
export const soften = (shape: Region, radius: number): Region => grow(grow(shape, -radius), radius);

/** Rounds the creases where parts meet, and closes gaps narrower than twice the radius. */
export const weld = (shape: Region, radius: number): Region => grow(grow(shape, radius), -radius);

/** The crescent that is left uncovered when the shape slides by x,y. */
export const rim = (shape: Region, x: number, y: number): Region => soften(subtract(shape, move(shape, x, y)), 0.25);

/** A frame just inside the shape's edge. */
export const band = (shape: Region, width: number): Region => subtract(shape, grow(shape, -width));
